import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { STREAM_PATH } from '@topoff/core/schemas/stream';
import { openClub } from '../../test-utils/everyRoute/club';
import { CALLERS, ROWS, UNLINKED } from '../../test-utils/everyRoute/permissionTable';
import { inject, validRequest } from '../../test-utils/everyRoute/validRequests';
import { listen } from '../../test-utils/streams';

const served = new Set();
let club;

function watchRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) =>
    // Fastify answers HEAD with the handler of the GET.
    [method].flat().forEach(one => served.add(`${one === 'HEAD' ? 'GET' : one} ${url}`)),
  );
}

beforeAll(async () => {
  subscribe('fastify.initialization', watchRoutes);
  club = await openClub();
  unsubscribe('fastify.initialization', watchRoutes);
});
afterAll(() => club.close());

async function responseTo(request) {
  const token = request.headers.authorization?.split(' ')[1];
  if (request.path !== STREAM_PATH || !token) {
    return inject(club, request);
  }
  const { response, close } = await listen(club.t, { token });
  close();
  return { statusCode: response.statusCode, body: '' };
}

test('the table has every route that the server has', () => {
  expect(new Set(ROWS.map(row => row.route))).toEqual(served);
});

test.each(ROWS)('$route, about the $about', async row => {
  const contract = club.t.routes.find(({ method, path }) => `${method} ${path}` === row.route);
  const traces = Object.values(club.athletes).flatMap(({ id, displayName }) => [id, displayName]);
  const outcomes = {};
  const leaks = [];
  for (const caller of CALLERS) {
    const request = await validRequest(club, row, caller);
    const { statusCode, body } = await responseTo(request);
    const allowed = statusCode < 300;
    outcomes[caller] = allowed ? 'allowed' : `${statusCode} ${JSON.parse(body).error.code}`;
    if (UNLINKED.includes(caller) && traces.some(trace => body.includes(trace))) {
      leaks.push({ caller, body });
    }
    if (allowed && request.method !== 'GET') {
      await club.restore();
    }
    if (allowed) {
      contract?.reply?.parse(JSON.parse(body));
    }
  }
  expect({ outcomes, leaks }).toEqual({ outcomes: row.outcomes, leaks: [] });
});
