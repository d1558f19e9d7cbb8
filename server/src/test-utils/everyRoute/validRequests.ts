import { SERVING, WORKOUT } from '../journal';
import { NOW, PROFILE, TODAY } from '../stores';
import { PASSWORD as password, type Person } from '../testApp';
import { GOAL, MEAL, MESSAGE, TEMPLATE, TOMORROW, type Club } from './club';
import type { CallerName, Row } from './permissionTable';

const id = 'new';
const QUEUED = { madeOn: TODAY, editId: 'edit' };
const RANGE = { from: TODAY, to: TOMORROW };
const LOG = { id, date: TODAY, loggedAt: NOW, madeOn: TODAY };
const FOOD = { ...MEAL, slotKey: 'lunch', serving: { ...SERVING, waterMl: 10 } };
const PER_100_ML = { kcalPer100ml: 0, carbGPer100ml: 0, proteinGPer100ml: 0, fatGPer100ml: 0 };
const DRINK = {
  beverageId: 'water',
  volumeMl: 250,
  beverage: { name: 'Water', waterPct: 100, ...PER_100_ML },
};
const REPEAT = { weekdays: [3, 4], until: TOMORROW, skipDates: [TOMORROW] };
const NEW_WORKOUT = { ...WORKOUT, id, startTime: '10:00', repeat: REPEAT };
const MOVE = { date: TOMORROW, startTime: '12:00', game: true, scope: 'following' };
const PREFERENCES = {
  units: 'metric',
  allergens: ['peanut'],
  bottlesMl: [500],
  routine: {
    wakeTimes: [{ weekday: 3, time: '06:00' }],
    pins: [{ slot: 'lunch', time: '11:40', weekdays: [3] }],
  },
};
const EXPORT = { ...RANGE, kind: 'logs', decimal: 'comma' };

const QUERIES = {
  'GET /v1/athletes/:id/history': RANGE,
  'GET /v1/athletes/:id/workouts': RANGE,
  'DELETE /v1/athletes/:id/workouts/:itemId': { scope: 'following', madeOn: TODAY },
  'GET /v1/athletes/:id/csv': EXPORT,
  'GET /v1/catalog/meals': { q: 'rice' },
  'DELETE /v1/teams/:id/workouts/:itemId': { scope: 'following' },
  'GET /v1/teams/:id/week': { from: TODAY },
  'GET /v1/teams/:id/csv': { ...EXPORT, kind: 'totals' },
  'GET /v1/messages': { after: 'kept' },
  'GET /v1/inbox': { after: 'kept' },
};

async function bodiesFor(
  { t, bystander, newcomer, codes }: Club,
  athleteId: string,
  caller = bystander,
) {
  const { email } = bystander;
  const fresh = { email: 'new@example.com', password };
  const code = caller.role === 'athlete' ? codes.forAthletes : codes.forAdults;
  const audience = { athleteIds: [athleteId] };
  const mealPlan = { ...RANGE, audience, templateIds: ['kept'] };
  const receipt = await t.ports.issueReceipt({ userId: caller.id, productId: 'team_monthly' });
  return {
    'POST /delete-account': { email, password },
    'POST /v1/auth/sign-up': { ...fresh, displayName: 'Noor', role: 'athlete' },
    'POST /v1/auth/sign-in': { email, password },
    'POST /v1/auth/forgot-password': { email: fresh.email },
    'POST /v1/auth/reset-password': { email, code: codes.reset, newPassword: password },
    'PATCH /v1/me': { displayName: 'Noor' },
    'PUT /v1/me/password': { password, newPassword: password },
    'DELETE /v1/me': { password },
    'POST /v1/sync': { cursors: [{ athleteId, cursor: 'old' }] },
    'POST /v1/store/receipts': { receipt },
    'POST /v1/inbox/read': { ids: ['kept'] },
    'POST /v1/inbox/delivered': { ids: ['kept'] },

    'PUT /v1/athletes/:id/profile': { ...PROFILE, ...PREFERENCES },
    'PATCH /v1/athletes/:id/profile': { weightKg: 56, timeZone: 'America/Chicago', ...QUEUED },
    'PUT /v1/athletes/:id/adjustments': {
      adjustments: {
        extraKcal: 200,
        carbGPerKg: { rest: 5, moderate: 6, hard: 8 },
        proteinGPerKg: 1.8,
        extraWaterMl: 250,
      },
    },
    'PUT /v1/athletes/:id/sweat-rate': {
      test: { weightBeforeKg: 55, weightAfterKg: 54.5, drunkMl: 300, durationMin: 60 },
    },
    'PUT /v1/athletes/:id/days/:date/wake-time': { wakeTime: '06:30', ...QUEUED },
    'PUT /v1/athletes/:id/days/:date/swaps': { slotKey: 'lunch', mealId: MEAL.mealId, ...QUEUED },
    'PUT /v1/athletes/:id/days/:date/assignment': { meals: [MEAL] },
    'POST /v1/athletes/:id/workouts': { ...NEW_WORKOUT, madeOn: TODAY },
    'PATCH /v1/athletes/:id/workouts/:itemId': { ...MOVE, ...QUEUED },
    'POST /v1/athletes/:id/food-logs': { ...LOG, ...FOOD },
    'PATCH /v1/athletes/:id/food-logs/:itemId': { date: TODAY, ...MEAL, ...QUEUED },
    'POST /v1/athletes/:id/drink-logs': { ...LOG, ...DRINK },
    'PATCH /v1/athletes/:id/drink-logs/:itemId': { date: TODAY, volumeMl: 500, ...QUEUED },
    'POST /v1/athletes/:id/saved-foods': { food: { id, kind: 'food', serving: SERVING } },
    'POST /v1/athletes/:id/goals': { ...GOAL, id, endDate: TOMORROW },

    'POST /v1/children': { id, displayName: 'Noor', profile: PROFILE, consent: true },
    'POST /v1/athletes/:id/consent/mail': { guardianEmail: fresh.email },
    'POST /v1/athletes/:id/account': fresh,
    'PATCH /v1/athletes/:id/account': { displayName: 'Noor' },
    'DELETE /v1/athletes/:id/account': { password },
    'POST /v1/athletes/:id/invites': { invitee: 'staff' },
    'POST /v1/links/preview': { code },
    'POST /v1/links/accept': { code, athleteId },

    'POST /v1/teams': { id, name: 'Otters' },
    'PATCH /v1/teams/:id': { name: 'Otters' },
    'POST /v1/teams/:id/workouts': NEW_WORKOUT,
    'POST /v1/teams/:id/workouts/preview': NEW_WORKOUT,
    'PATCH /v1/teams/:id/workouts/:itemId': MOVE,
    'POST /v1/teams/:id/workouts/:itemId/preview': MOVE,
    'PUT /v1/teams/:id/workouts/:itemId/members/:athleteId': { excused: true },
    'POST /v1/teams/:id/goals': { ...GOAL, id },
    'PUT /v1/teams/:id/owner': { userId: newcomer.id },

    'POST /v1/messages': { ...MESSAGE, id, audience },
    'PUT /v1/meal-templates/:id': TEMPLATE,
    'POST /v1/meal-plans/preview': mealPlan,
    'POST /v1/meal-plans': mealPlan,
  };
}

function paramsFor(club: Club, path: string, athlete: { id: string }) {
  const [, , subject, , verb] = path.split('/');
  const linked = { approve: club.revoked, decline: club.newcomer }[verb] ?? club.coach;
  const ids = { athletes: athlete.id, teams: club.team.id, links: club.linkId(athlete, linked) };
  const values = {
    id: ids[subject] ?? 'kept',
    itemId: subject === 'teams' ? 'practice' : 'kept',
    athleteId: athlete.id,
    teamId: club.team.id,
    userId: club.dietitian.id,
    date: TODAY,
  };
  return Object.fromEntries((path.match(/(?<=:)\w+/g) ?? []).map(name => [name, values[name]]));
}

/** A request for a row of the table that nothing but a lack of permission stands in the way of. */
export async function validRequest(club: Club, { route, about }: Row, name: CallerName) {
  const [method, path] = route.split(' ');
  const athlete = club.athletes[about];
  const owner = 'token' in athlete ? athlete : club.athletes.teen;
  const caller: Person | undefined = name === 'owner' ? owner : club[name];
  return {
    method,
    path,
    headers: {
      'content-type': 'application/json',
      ...(caller && { authorization: `Bearer ${caller.token}` }),
    },
    params: paramsFor(club, path, athlete),
    query: QUERIES[route] ?? {},
    body: (await bodiesFor(club, athlete.id, caller))[route],
  };
}

/** Values go into the address as they are, so a test can send what no encoder would write. */
export function inject({ t }: Club, { path, params, query, body, ...rest }) {
  const search = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  const url = `${path.replace(/:(\w+)/g, (_, name) => params[name])}?${search.join('&')}`;
  return t.app.inject({ url, payload: JSON.stringify(body), ...rest });
}
