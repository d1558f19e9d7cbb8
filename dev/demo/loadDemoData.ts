import { renewTeamCode } from '@topoff/core/api/teams';
import { shiftDate } from '@topoff/core/dates';
import { wallClockIn } from '../../server/src/clock';
import type { Context } from '../../server/src/context';
import { commit } from '../../server/src/services/commit';
import { logHistory } from '../squad/logHistory';
import { inTurn } from '../squad/squadPeople';
import { DEMO_ACCOUNTS, DIETITIAN } from './accounts';
import { JORDAN, LEO, MAYA } from './athletes';
import { adjustTargets, assignMealPlans, saveFavoriteMeal, setGoals } from './guidance';
import { sendMessages } from './messages';
import { addPeople, askForConsent } from './people';
import { openStage, type Stage } from './stage';
import { TEAM_ATHLETES, TEAMS } from './teams';
import { bookFirstTraining, bookFurtherTraining } from './training';

/** Nobody can sign in as this athlete, so a mark on their journal outlasts any deleted account. */
const WITNESS = inTurn(TEAM_ATHLETES, 0).id;
const SET_UP = 'demo-set-up';

/** The first day of the history as it was first loaded. Undefined until that has been completed. */
async function beganOn({ store }: Context) {
  const [mark] = await store.replays.find([WITNESS], [SET_UP]);
  const [athlete] = await store.athletes.findMany([WITNESS]);
  const user = await store.users.find(WITNESS);
  return (
    mark && athlete && user && wallClockIn(athlete.profile.timeZone, new Date(user.createdAt)).date
  );
}

async function setUp(stage: Stage) {
  const { backAt, call, context, firstDay, today } = stage;
  const yesterday = shiftDate(today, -1);
  // A first start that was interrupted leaves some of them behind.
  for (const { id } of [...DEMO_ACCOUNTS, LEO, ...TEAM_ATHLETES]) {
    await context.store.users.remove(id);
  }

  await backAt(firstDay, '04:00', () => addPeople(stage));
  await bookFirstTraining(stage);
  await backAt(shiftDate(today, -21), '12:00', () => setGoals(stage));
  await backAt(shiftDate(today, -8), '12:00', () => adjustTargets(stage));
  await backAt(yesterday, '12:00', () => assignMealPlans(stage, today));
  await saveFavoriteMeal(stage);
  await sendMessages(stage);
  for (const { id } of TEAMS) await call(DIETITIAN, renewTeamCode, { params: { id } });
  await context.store.replays.add([WITNESS], [SET_UP]);
}

/**
 * Sets the demo up on a store's first start. Each later start only brings training and logs up to
 * the present, and leaves alone whatever has been added, changed or deleted since.
 */
export async function loadDemoData(
  context: Context,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
) {
  const stage = await openStage(context, timeZone);
  try {
    const began = await beganOn(context);
    await (began ? bookFurtherTraining(stage, began) : setUp(stage));
    await askForConsent(stage);
    await Promise.all(
      [[MAYA, JORDAN, LEO], ...TEAMS.map(team => team.members)].map(athletes =>
        commit(context, async tx => {
          for (const athlete of athletes) await logHistory(context, tx, athlete, stage.firstDay);
        }),
      ),
    );
  } finally {
    await stage.close();
  }
}
