import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROJECT = join(__dirname, '../..');
const MOST_BYTES = 2_200_000;

const LEFT_OUT = {
  navigation: /node_modules\/(@react-navigation|react-native-screens)\//,
  PDF: /node_modules\/react-native-pdf\//,
  video: /node_modules\/expo-video\//,
  socket: /react-native-tcp-socket\/|core\/(http|webdav)\//,
  animation: /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//,
  font: /node_modules\/(@expo\/vector-icons|expo-font)\//,
  'library or app': /core\/app\/openApp|core\/library\/openLibrary|async-storage\/|^\/?screens\//,
  desktop: /platform\/desktop\//,
};

let folder;
let sources;

function bundle(...flags) {
  const command = 'export:embed --platform ios --dev false --entry-file index.share.js --bytecode';
  execFileSync(process.execPath, ['scripts/expo.js', ...command.split(' '), ...flags], {
    cwd: PROJECT,
  });
}

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'share-bundle-'));
  // Asking for a source map strips debug data from the bytecode, so the size is taken without one.
  bundle('--bundle-output', join(folder, 'share.hbc'));
  const map = join(folder, 'mapped.map');
  bundle('--bundle-output', join(folder, 'mapped.hbc'), '--sourcemap-output', map);
  ({ sources } = JSON.parse(readFileSync(map, 'utf8')));
}, 600_000);

afterAll(() => rmSync(folder, { recursive: true, force: true }));

test('the share bundle is at most 2.2 MB of Hermes bytecode', () => {
  const file = join(folder, 'share.hbc');
  expect(readFileSync(file).toString('hex', 0, 4)).toBe('c61fbc03');
  expect(statSync(file).size).toBeLessThanOrEqual(MOST_BYTES);
});

test('it holds the real sheet and the real session', () => {
  for (const file of ['components/sheet/ShareSheet.tsx', 'core/capture/session.ts']) {
    expect(sources).toContainEqual(expect.stringContaining(file));
  }
});

test.each(Object.entries(LEFT_OUT))('it holds no %s code', (_, pattern) => {
  expect(sources.filter((source) => pattern.test(source))).toEqual([]);
});
