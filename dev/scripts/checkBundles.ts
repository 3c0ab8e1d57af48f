/**
 * Exports the iOS and Android bundles and prints their sizes. Fails when one holds development or
 * test code.
 */
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Paths are relative to OUTPUT_DIRECTORY. */
type PlatformFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], PlatformFiles> };

const OUTPUT_DIRECTORY = '.cache/bundles';
const PLATFORMS = ['ios', 'android'] as const;
const FORBIDDEN_SOURCE = /^\/(dev|tests|e2e)\/|^\/src\/.*\.test\.|\/react-native-web\//;

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = sumBy(
    uniq(filePaths),
    (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

// The Hermes compiler has no build for Linux on Arm, and adds nothing to this check.
execSync(
  `expo export -p ios -p android --source-maps --no-bytecode --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit', env: { ...process.env, API_URL: 'https://api.example.com' } },
);

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const sourcePaths = readJson<{ sources: string[] }>(`${bundle}.map`).sources;
  if (!sourcePaths.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenPaths.join(', ')}`);
  }
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${formatTotalSize([bundle])} of JavaScript in ${sourcePaths.length} modules, ${assetSize} of assets`,
  );
}
