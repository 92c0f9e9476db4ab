// Checks the output of `npm run export:phone`.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|scripts|node_modules\/sunslot-dev)\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function checkBundle(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Proves that the pattern below is matched against root-relative paths.
  assert(
    sources.includes('/src/App.tsx'),
    `The source map of ${bundlePath} must list /src/App.tsx`,
  );
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  assert(
    developmentSources.length === 0,
    `${bundlePath} must hold no development code, found ${developmentSources.join(', ')}`,
  );

  const { size } = statSync(bundlePath);
  assert(
    size <= MAX_BUNDLE_BYTES,
    `${bundlePath} must be at most ${MAX_BUNDLE_BYTES} bytes, found ${size}`,
  );
  console.log(`${bundlePath}: ${size} bytes, no development code`);
}

const { fileMetadata } = readJson<ExportMetadata>(
  path.join(OUTPUT_DIRECTORY, 'metadata.json'),
);
for (const { bundle } of [fileMetadata.ios, fileMetadata.android]) {
  checkBundle(path.join(OUTPUT_DIRECTORY, bundle));
}
