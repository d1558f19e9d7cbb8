import type { Role } from '@topoff/core/schemas/user';

export const DEMO_PASSWORD = 'topoff-demo';

function account(role: Role, label: string, description: string) {
  const name = label.toLowerCase().split(' ')[0];
  const email = `${name}@topoff.example`;
  return { id: `demo-${name}`, role, label, description, email, password: DEMO_PASSWORD };
}
export type DemoAccount = ReturnType<typeof account>;

export const SWIMMER = account(
  'athlete',
  'Maya Okafor',
  'Swimmer, 15, allergic to peanuts, with a meet this weekend',
);
export const RUNNER = account('athlete', 'Jordan Reyes', 'Vegan runner, 29, in imperial units');
export const WAITING_CHILD = account(
  'athlete',
  'Sam Porter',
  'Gymnast, 11, waiting for a parent to enter the code from the mailbox',
);
export const PARENT = account(
  'parent',
  'Nina Okafor',
  'Follows Maya, and logs for Leo, 9, who has no phone',
);
export const COACH = account(
  'coach',
  'Marcus Bell',
  "Coaches Dana's swim team. A new team of his own needs the Store",
);
export const DIETITIAN = account(
  'dietitian',
  'Dana Whitfield',
  'Three teams and 41 athletes, with team features unlocked',
);

export const DEMO_ACCOUNTS = [SWIMMER, RUNNER, WAITING_CHILD, PARENT, COACH, DIETITIAN];
