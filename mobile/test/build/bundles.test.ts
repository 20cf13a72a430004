import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { PALETTES } from '~/components/ui/palette';

import { MOBILE_DIRECTORY, runExpo } from './expoCli';

/** An export with a cold Metro cache takes several minutes on two cores. */
const EXPORT_TIMEOUT_MS = 900_000;

let outputDirectory: string;

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'spoorbook-export-'));
  const options = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--no-bytecode'];
  await runExpo(
    MOBILE_DIRECTORY,
    ['export', ...options, '--no-minify', '--output-dir', outputDirectory],
    { EXPO_PUBLIC_API_URL: 'https://backend.invalid' },
  );
  return () => rmSync(outputDirectory, { recursive: true });
}, EXPORT_TIMEOUT_MS);

describe.each([
  { platform: 'ios', widgetModule: 'widgets.ts' },
  { platform: 'android', widgetModule: 'widgets.android.ts' },
])('the $platform bundle', ({ platform, widgetModule }) => {
  let bundle: string;
  let sourcePaths: string[];

  const findSources = (pattern: RegExp) => sourcePaths.filter((source) => pattern.test(source));

  beforeAll(() => {
    const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
    bundle = readOutputFile(bundlePath);
    sourcePaths = JSON.parse(readOutputFile(`${bundlePath}.map`)).sources;
  });

  it('holds no project file outside the app and the contract, such as dev/ or test/', () => {
    expect(findSources(/^\/(?!(.*\/)?node_modules\/|mobile\/src\/|contract\/src\/)/)).toEqual([
      '/mobile/index.ts',
    ]);
  });

  it('holds no browser implementation', () => {
    expect(findSources(/^\/mobile\/src\/.*\.web\./)).toEqual([]);
  });

  it('holds no browser-only library', () => {
    expect(findSources(/node_modules\/(expo-sqlite|react-native-web|@vis\.gl)\//)).toEqual([]);
  });

  it('holds only its own widget', () => {
    expect(findSources(/^\/mobile\/src\/platform\/widgets\./)).toEqual([
      `/mobile/src/platform/${widgetModule}`,
    ]);
  });

  it('holds the light and the dark value of each color token that a style uses', () => {
    const tokens = [...bundle.matchAll(/"var",\["--color-(\w+)"\]/g)].map((match) => match[1]);
    const missingTokens = tokens.filter((token) => {
      const [light, dark] = [PALETTES.light[token], PALETTES.dark[token]];
      return !bundle.includes(`"--color-${token}":{light:"${light}",dark:"${dark}"}`.toLowerCase());
    });

    expect(tokens).toContain('surface');
    expect(missingTokens).toEqual([]);
  });
});
