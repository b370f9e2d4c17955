// Exports both production Hermes bundles, and fails if either holds development or test code.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/client/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  // Proves that the map's paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map of ${bundle} does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundle} holds development code: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
