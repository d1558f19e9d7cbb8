import { CONSENT_WAIT_DAYS } from './schemas/account';
import { ADULT_AGE, CONSENT_AGE } from './schemas/profile';
import type { Role } from './schemas/user';

// The app, the web pages and the mails all show these same words.

const SEEN_BY_ADULTS = [
  'See the profile, with age, height, weight, allergies and diet.',
  'See the plan, workouts and goals, and see or export each logged meal and drink.',
];
const STAFF_CAN = 'Add workouts, set goals and send notifications.';

const ALSO_SHARED: Record<Role, string[]> = {
  athlete: [],
  parent: [
    'Add workouts and send notes.',
    `Until age ${ADULT_AGE}, edit the profile and read the messages that staff send.`,
  ],
  coach: [STAFF_CAN],
  dietitian: [STAFF_CAN, 'Assign meal plans and adjust the daily targets.'],
};

/** What a link lets an adult of this role see and do. */
export const sharedWith = (role: Role) => [...SEEN_BY_ADULTS, ...ALSO_SHARED[role]];

const ERASED =
  "Your profile, logs, workouts, plans, goals and links are erased at once. This can't be undone.";
const ACCESS_ENDS = 'You leave your teams, and parents and staff can no longer see your days.';
const PARENT_ERASED =
  'Your account and links are erased at once. Your children keep their own history.';
const CHILD_LOCKS = `A child under ${CONSENT_AGE} with no other parent can't log until one links again.`;
const MESSAGES_STAY = 'Messages that you sent stay with those who got them, without your name.';
const STAFF_ERASED = "Your account and links are erased at once. This can't be undone.";
const AFTER_STAFF_LEAVE = [
  MESSAGES_STAY,
  'Teams that you own end. Their athletes keep their own history.',
  "A subscription isn't canceled for you. Cancel it in the app store where you bought it.",
];

export const DELETION_EFFECTS = [ERASED, ...AFTER_STAFF_LEAVE];

/** Only staff have teams or a subscription, and athletes send no messages. */
export function deletionEffectsFor(role: Role): string[] {
  if (role === 'athlete') return [ERASED, ACCESS_ENDS];
  if (role === 'parent') return [PARENT_ERASED, MESSAGES_STAY, CHILD_LOCKS];
  return [STAFF_ERASED, ...AFTER_STAFF_LEAVE];
}

export const PRIVACY_SECTIONS = [
  {
    title: 'What Topoff keeps',
    points: [
      'Your name, email address and role, and a scrambled form of your password.',
      'For athletes: birth date, sex, height, weight, sport, routine, time zone, allergies and diet.',
      'Workouts, plans, goals, and the meals and drinks that you log.',
      'Your links, teams, messages and purchases, and a key for each phone that is signed in.',
    ],
  },
  {
    title: 'Who sees it',
    points: [
      "You, and the parents, coaches and dietitians you've linked with. Other athletes never do.",
      'You can always see who has access. Unlinking ends it at once.',
      `Until you're ${ADULT_AGE}, your linked parents also see the messages that staff send you.`,
      "Topoff shows no ads, doesn't track your location and doesn't sell your data.",
    ],
  },
  {
    title: `Children under ${CONSENT_AGE}`,
    points: [
      "We ask for a parent's email address, and nothing can be logged until that parent agrees.",
      `If no parent agrees within ${CONSENT_WAIT_DAYS} days, the account is erased.`,
      "A parent approves each coach, dietitian and team, and can export or delete the child's data.",
    ],
  },
  {
    title: 'Crash reports',
    points: [
      'If the app crashes, a technical report can go to Firebase Crashlytics, a Google service.',
      `It holds no health data, and none is sent for anyone under ${CONSENT_AGE}.`,
    ],
  },
  {
    title: 'Taking or deleting your data',
    points: ['You can export your data or delete your account in Settings.', ...DELETION_EFFECTS],
  },
];
