// Fails if a production build contains a file from dev/, or a Hermes bundle is too large.
// Run from the repository root.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PHONE_BUNDLE_DIRECTORY = 'apps/mobile/dist/_expo/static/js';
const MAX_HERMES_BUNDLE_BYTES = 7_000_000;

const ENTRY_FILES_BY_OUTPUT_DIRECTORY = {
  'apps/server/dist': 'apps/server/src/main.ts',
  [`${PHONE_BUNDLE_DIRECTORY}/ios`]: 'apps/mobile/index.ts',
  [`${PHONE_BUNDLE_DIRECTORY}/android`]: 'apps/mobile/index.ts',
};

/** Metro's paths start with a slash at the repository root; esbuild's are relative to the map. */
function toRepositoryPath(source, mapPath) {
  return source.startsWith('/') ? source.slice(1) : path.join(path.dirname(mapPath), source);
}

function findFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}

function readSourcePaths(outputDirectory) {
  return findFiles(outputDirectory, '.map').flatMap((mapPath) => {
    const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
    return sources.map((source) => toRepositoryPath(source, mapPath));
  });
}

for (const [outputDirectory, entryFile] of Object.entries(ENTRY_FILES_BY_OUTPUT_DIRECTORY)) {
  const sourcePaths = readSourcePaths(outputDirectory);
  // Without this, a change in the path format would make the next assertion pass for any build.
  assert(sourcePaths.includes(entryFile), `No source map in ${outputDirectory} lists ${entryFile}`);

  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('dev/'));
  assert(devPaths.length === 0, `${outputDirectory} contains ${devPaths.join(', ')}`);
  console.log(`${outputDirectory}: ${sourcePaths.length} source files, none from dev/`);
}

for (const bundlePath of findFiles(PHONE_BUNDLE_DIRECTORY, '.hbc')) {
  const { size } = statSync(bundlePath);
  const summary = `${bundlePath}: ${size} bytes, limit ${MAX_HERMES_BUNDLE_BYTES}`;
  assert(size <= MAX_HERMES_BUNDLE_BYTES, summary);
  console.log(summary);
}
