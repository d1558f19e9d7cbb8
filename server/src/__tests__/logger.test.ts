import { createLogger } from '../logger';

const cause = Object.assign(new Error('Key (email)=(sam@example.com)'), { code: '23505' });
const err = new Error('55 kg', { cause });

test.each([
  { args: [{ err }, 'request failed'] },
  { args: [{ err }, err.message] },
  { args: [{ err }] },
  { args: [err] },
])('an error is logged by its type, code and frames, never by what it quotes (%#)', ({ args }) => {
  let line = '';
  createLogger('error', { write: text => (line += text) }).error(...args);
  expect(JSON.parse(line).err).toMatchObject({
    type: 'Error',
    frames: expect.any(Array),
    cause: { code: '23505' },
  });
  expect(line).not.toMatch(/sam@|55 kg/);
});
