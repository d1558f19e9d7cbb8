import { luckOf } from '../squad/luck';
import { personNumber, type Habit } from '../squad/squadPeople';
import { dinnerAt, SCHOOL_WEEK, SWIM_WEEK, weekendsAt, type DemoAthlete } from './athletes';

type Profile = DemoAthlete['profile'];

interface Quirk {
  habit?: Habit;
  profile?: Partial<Profile>;
}

interface Lineup {
  /** The numbers of its people, the last not included. */
  people: [from: number, to: number];
  ages: [min: number, max: number];
  profile: Pick<Profile, 'sport' | 'level' | 'wakeTime' | 'routine'>;
  /** Of the first few members. The rest are on track. */
  quirks: Quirk[];
}

const UNDER_EATS = { habit: { eats: 0.55, drinks: 0.9 } };
const SKIPS_LUNCH = { habit: { eats: 0.8, drinks: 0.9, skipsLunch: true, strays: 0.5 } };
const SKIPS_RECOVERY = { habit: { eats: 0.85, drinks: 0.9, skipsRecovery: true, strays: 0.3 } };
const DRINKS_LITTLE = { habit: { eats: 0.95, drinks: 0.25, strays: 0.3 } };
const LOGS_NO_DRINKS = { habit: { eats: 1, drinks: null, strays: 0.3, lapses: 0.1 } };
const LOGS_NOTHING = { habit: { eats: null, drinks: null } };

/** Neighboring numbers have names in alphabetical order. */
const NAME_STRIDE = 23;

function membersOf({ people: [from, to], ages, profile, quirks }: Lineup): DemoAthlete[] {
  return Array.from({ length: to - from }, (_, index) => {
    const id = `demo-athlete-${from + index}`;
    const { displayName, sex } = personNumber((from + index + 1) * NAME_STRIDE);
    const { between } = luckOf(id);
    const age = Math.round(between('age', ...ages));
    const heightCm = Math.round((sex === 'f' ? 150 : 160) + age + between('height', -7, 7));
    const weightKg = Math.round(
      (15.5 + age / 3 + between('build', -1, 1.5)) * (heightCm / 100) ** 2,
    );
    const onTrack = {
      eats: 1,
      drinks: between('thirst', 0.85, 1.1),
      strays: 0.15,
      lapses: 0.04,
      daysOff: 0.25,
    };
    return {
      id,
      displayName,
      age,
      habit: quirks[index]?.habit ?? onTrack,
      profile: { sex, heightCm, weightKg, ...profile, ...quirks[index]?.profile },
    };
  });
}

export const SWIM_TEAM = {
  id: 'demo-swim',
  name: 'Harbor Swim',
  members: membersOf({
    people: [0, 13],
    ages: [14, 17],
    profile: { sport: 'Swimming', level: 'competitive', wakeTime: '05:00', routine: SWIM_WEEK },
    quirks: [DRINKS_LITTLE, LOGS_NOTHING, UNDER_EATS, { profile: { diets: ['vegetarian'] } }],
  }),
};

export const SOCCER_TEAM = {
  id: 'demo-soccer',
  name: 'Academy Soccer',
  members: membersOf({
    people: [13, 29],
    ages: [15, 17],
    profile: { sport: 'Soccer', level: 'competitive', wakeTime: '06:45', routine: SCHOOL_WEEK },
    quirks: [
      SKIPS_LUNCH,
      SKIPS_RECOVERY,
      LOGS_NOTHING,
      LOGS_NO_DRINKS,
      SKIPS_LUNCH,
      { profile: { allergens: ['milk'] } },
      { profile: { allergens: ['gluten', 'sesame'] } },
    ],
  }),
};

export const ROWING_TEAM = {
  id: 'demo-rowing',
  name: 'Senior Rowing',
  members: membersOf({
    people: [29, 39],
    ages: [19, 24],
    profile: {
      sport: 'Rowing',
      level: 'elite',
      wakeTime: '06:30',
      routine: { wakeTimes: weekendsAt('07:00'), pins: dinnerAt('19:30') },
    },
    quirks: [SKIPS_RECOVERY, { profile: { diets: ['no_pork'] } }, UNDER_EATS, LOGS_NOTHING],
  }),
};

export const TEAMS = [SWIM_TEAM, SOCCER_TEAM, ROWING_TEAM];
export const TEAM_ATHLETES = TEAMS.flatMap(team => team.members);
