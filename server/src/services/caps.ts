import { Refusal } from '@topoff/core/refusal';

/** For one user. Each is far above real use. */
export const CAPS = {
  'logs in a day': 200,
  'workouts in a day': 12,
  'saved foods': 500,
  goals: 200,
  templates: 200,
};

export const capReached = (what: keyof typeof CAPS) =>
  new Refusal(
    409,
    'limit_reached',
    `There can be at most ${CAPS[what]} ${what}. Delete one first.`,
  );
