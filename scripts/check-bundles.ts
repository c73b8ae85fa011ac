// Exports the production bundles, and fails if one contains dev code or exceeds its size budget.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const BYTES_PER_MEGABYTE = 1_000_000;
const ANDROID_BUDGET_MEGABYTES = { assets: 3, bytecode: 6.6, 'bytecode with debug information': 8 };
const EXCLUDED_SOURCE_PATTERN = /^\/(dev|e2e|tests|server(?!\/src\/shared\/))\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function sumMegabytes(fileNames: string[]): number {
  const sizes = [...new Set(fileNames)].map(
    (fileName) => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MEGABYTE;
}

function exportBundles<Platform extends 'ios' | 'android'>(
  platforms: Platform[],
  flags: string[] = [],
): Record<Platform, PlatformFiles> {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...platformFlags,
      ...flags,
    ],
    {
      env: { SPOONLET_API_URL: 'https://api.spoonlet.example', ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return readOutputJson<{ fileMetadata: Record<Platform, PlatformFiles> }>('metadata.json')
    .fileMetadata;
}

function assertOnlyProductionSources({ bundle }: PlatformFiles): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.tsx'))
    throw new Error(`The source map of ${bundle} does not list /index.tsx`);

  const excludedSources = sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source));
  if (excludedSources.length > 0)
    throw new Error(`${bundle} must not contain ${excludedSources.join(', ')}`);
  console.log(`${bundle}: ${sources.length} modules, none from dev/`);
}

function assertWithinBudget(
  name: keyof typeof ANDROID_BUDGET_MEGABYTES,
  fileNames: string[],
): void {
  const megabytes = sumMegabytes(fileNames);
  const summary = `Android ${name}: ${megabytes.toFixed(2)} MB, budget ${ANDROID_BUDGET_MEGABYTES[name]} MB`;
  if (megabytes > ANDROID_BUDGET_MEGABYTES[name]) throw new Error(summary);
  console.log(summary);
}

const { ios, android } = exportBundles(['ios', 'android'], ['--source-maps']);
assertOnlyProductionSources(ios);
assertOnlyProductionSources(android);
assertWithinBudget(
  'assets',
  android.assets.map((asset) => asset.path),
);
assertWithinBudget('bytecode', [android.bundle]);

// Gradle's release build writes a source map. Without one, debug information stays in the bytecode.
assertWithinBudget('bytecode with debug information', [exportBundles(['android']).android.bundle]);
