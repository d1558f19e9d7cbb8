import { existsSync, readdirSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

export type PhonePlatform = 'android' | 'ios';

/** The shape shared by react-native.config.js and the output of `react-native config`. */
export interface LinkConfig {
  dependencies: Record<string, { platforms: Partial<Record<PhonePlatform, object | null>> }>;
}

/** Why a release can't ship with this address, or null if it can. */
export function apiUrlProblem(apiUrl: string | undefined): string | null {
  if (!apiUrl) {
    return 'is not set';
  }
  if (!apiUrl.startsWith('https://')) {
    return 'must start with https://';
  }
  if (!URL.canParse(apiUrl) || /[\s?#@]/.test(apiUrl)) {
    return 'must be a plain address, with no spaces, login, query or fragment';
  }
  return null;
}

/** The files among a source map's sources that must never reach a phone. */
export function forbiddenSources(root: string, sources: readonly string[]): string[] {
  const files = sources.map(source => relative(root, resolve(root, source)).replaceAll(sep, '/'));
  if (!files.includes('index.js')) {
    throw new Error("The source map doesn't list index.js, so its paths can't be checked.");
  }
  return files.filter(file => /^(dev|server|node_modules\/@topoff\/server)\//.test(file));
}

function hasNativeCode(folder: string, platform: PhonePlatform) {
  return platform === 'android'
    ? existsSync(join(folder, 'android'))
    : readdirSync(folder).some(file => file.endsWith('.podspec'));
}

/** Packages with native code that autolinking skipped although `project` didn't switch them off. */
export function unlinkedLibraries(options: {
  root: string;
  packages: readonly string[];
  platform: PhonePlatform;
  project: LinkConfig;
  autolinked: LinkConfig;
}): string[] {
  const { root, packages, platform, project, autolinked } = options;
  return packages.filter(
    name =>
      name !== 'react-native' &&
      hasNativeCode(join(root, 'node_modules', name), platform) &&
      project.dependencies[name]?.platforms[platform] !== null &&
      !autolinked.dependencies[name]?.platforms[platform],
  );
}
