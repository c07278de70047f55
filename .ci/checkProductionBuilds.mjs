// Fails if a production build's source maps list a file from dev/. Run from the repository root.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ENTRY_FILES_BY_OUTPUT_DIRECTORY = {
  'apps/server/dist': 'apps/server/src/main.ts',
  'apps/mobile/dist/_expo/static/js/ios': 'apps/mobile/index.ts',
  'apps/mobile/dist/_expo/static/js/android': 'apps/mobile/index.ts',
};

/** Metro's paths start with a slash at the repository root; esbuild's are relative to the map. */
function toRepositoryPath(source, mapPath) {
  return source.startsWith('/') ? source.slice(1) : path.join(path.dirname(mapPath), source);
}

function readSourcePaths(outputDirectory) {
  return readdirSync(outputDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const mapPath = path.join(outputDirectory, fileName);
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
