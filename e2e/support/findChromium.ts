import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  name => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(folder => path.join(folder, name)),
  );
  const found = CHROMIUM_PATH || [...onPath, ...MAC_APPS].find(existsSync);
  if (!found)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.');
  return found;
}
