import { join } from 'node:path';
import { apiUrlProblem, forbiddenSources, unlinkedLibraries } from '../releaseChecks';

const root = join(__dirname, '../..');

describe('the release API address', () => {
  test.each(['https://api.example.com', 'https://example.com:8443/topoff/'])('%s ships', url => {
    expect(apiUrlProblem(url)).toBeNull();
  });

  test.each([
    [undefined, 'not set'],
    ['', 'not set'],
    ['http://api.example.com', 'https://'],
    ['api.example.com', 'https://'],
    ['https://', 'plain address'],
    ['https://api.example.com ', 'plain address'],
    ['https://api.example.com?v=1', 'plain address'],
  ])('%j is refused', (url, reason) => {
    expect(apiUrlProblem(url)).toContain(reason);
  });
});

describe("a bundle's sources", () => {
  test("our dev/ and server/ are refused, and a library's folders of those names are not", () => {
    const files = [
      'index.js',
      'dev/FakeBilling.ts',
      'server/src/app.ts',
      'node_modules/a/dev/b.js',
    ];
    expect(
      forbiddenSources(
        root,
        files.map(file => join(root, file)),
      ),
    ).toEqual(['dev/FakeBilling.ts', 'server/src/app.ts']);
  });

  test('paths under another root fail the check instead of passing it', () => {
    expect(() => forbiddenSources(root, ['/elsewhere/index.js'])).toThrow("can't be checked");
  });
});

test.each(['android', 'ios'])('a native library that %s skips unasked is named', platform => {
  const linked = { platforms: { [platform]: {} } };
  const off = { platforms: { [platform]: null } };
  expect(
    unlinkedLibraries({
      root,
      platform,
      packages: [
        'react-native',
        'zod',
        'react-native-svg',
        'react-native-keychain',
        '@react-native-firebase/app',
      ],
      project: { dependencies: { '@react-native-firebase/app': off } },
      autolinked: {
        dependencies: { 'react-native-svg': linked, '@react-native-firebase/app': off },
      },
    }),
  ).toEqual(['react-native-keychain']);
});
