import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { runExpo } from './expo-cli';

interface ReleaseBundle {
  code: string;
  /** Absolute from the repository root, such as "/app/index.ts". */
  modulePaths: string[];
  assets: { ext: string }[];
}

const FONT_FAMILIES = [
  'InstrumentSans_400Regular',
  'InstrumentSans_500Medium',
  'InstrumentSans_600SemiBold',
];

async function exportBundle(platform: string): Promise<ReleaseBundle> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'vitrine-release-'));
  const readOutputFile = (name: string) => readFile(path.join(outputDirectory, name), 'utf8');
  try {
    await runExpo([
      'export',
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      '--source-maps',
      // The checks read JavaScript, and the Hermes compiler has no Linux Arm build.
      '--no-bytecode',
    ]);
    const { fileMetadata } = JSON.parse(await readOutputFile('metadata.json'));
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = JSON.parse(await readOutputFile(`${bundle}.map`));
    return { code: await readOutputFile(bundle), modulePaths: sources, assets };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

export function defineBundleChecks(platform: 'ios' | 'android') {
  describe(`${platform} release bundle`, () => {
    let bundle: ReleaseBundle;

    before(async () => {
      bundle = await exportBundle(platform);
    });

    test('contains the release entry', () => {
      assert.ok(bundle.modulePaths.includes('/app/index.ts'), '/app/index.ts is not bundled');
    });

    test('contains no development, server or test module', () => {
      const forbiddenPattern = /^\/(dev|server|e2e|app\/test|core\/test)\//;
      assert.deepEqual(
        bundle.modulePaths.filter((modulePath) => forbiddenPattern.test(modulePath)),
        [],
      );
    });

    test('contains the compiled NativeWind styles', () => {
      // A class name is an object key only in the compiled style sheet.
      for (const className of ['bg-paper', 'flex-1', 'font-semibold']) {
        assert.ok(bundle.code.includes(`"${className}":{`), `No compiled rule for ${className}`);
      }
    });

    test('contains each font weight in use and no other font', () => {
      const fontNames = bundle.modulePaths
        .filter((modulePath) => modulePath.endsWith('.ttf'))
        .map((modulePath) => path.basename(modulePath, '.ttf'));
      assert.deepEqual(fontNames.toSorted(), FONT_FAMILIES);
      assert.equal(bundle.assets.filter(({ ext }) => ext === 'ttf').length, FONT_FAMILIES.length);
    });
  });
}
