import { journalOf } from '../../test-utils/journal';
import { TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();

test('reads that share a statement each get the answer that they would get alone', async () => {
  const people = [await t.athlete({ weightKg: 40 }), await t.athlete({ weightKg: 70 })];
  await journalOf(t, people[0]).eat();
  await journalOf(t, people[1]).train();
  people.push(await t.signUp('athlete'));
  const paths = [
    ...[TODAY, '2027-06-08', '9999-12-31', '0000-01-01', '2027-02-30'].map(date => `days/${date}`),
    ...[TODAY, '2027-06-01', '2027-02-30'].map(from => `history?from=${from}&to=${TODAY}`),
  ];
  const requests = paths.flatMap(path =>
    [...people.map(({ id }) => id), 'a%00b'].flatMap(id =>
      [...people.map(({ token }) => token), 'unknown'].map(token => ({
        url: `/v1/athletes/${id}/${path}`,
        headers: { authorization: `Bearer ${token}` },
      })),
    ),
  );
  async function answerTo(request) {
    const { statusCode, body } = await t.app.inject(request);
    return { statusCode, body };
  }

  const together = await Promise.all(requests.map(answerTo));
  const alone = [];
  for (const request of requests) {
    alone.push(await answerTo(request));
  }
  expect(together).toEqual(alone);
  expect(new Set(alone.map(({ statusCode }) => statusCode))).toEqual(
    new Set([200, 400, 401, 403, 404]),
  );
});
