/** Exports the iOS and Android bundles, and fails when one holds development or test code. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|tests|e2e)\/|^\/src\/.*\.test\.|\/react-native-web\//;

function readSourcePaths(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm, and adds nothing to this check.
execSync(
  `expo export -p ios -p android --source-maps --no-bytecode --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
  },
);

for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(platform);
  if (!sourcePaths.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or the tests`);
}
