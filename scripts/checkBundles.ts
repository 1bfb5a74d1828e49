// Exports the production bundles, and fails if one contains development code or is too large.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as v from 'valibot';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTES = 9_000_000;

// A source map gives each path from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server)\//;

const metadataSchema = v.object({
  fileMetadata: v.object(v.entriesFromList(PLATFORMS, v.object({ bundle: v.string() }))),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exportArguments = ['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], { stdio: 'inherit' });
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = v.parse(sourceMapSchema, readJsonFile(`${bundlePath}.map`));
  // With another path format, FORBIDDEN_SOURCE_PATTERN would match nothing and every bundle would pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`the ${platform} source map must list ${ENTRY_SOURCE}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle must not include ${forbiddenSources.join(', ')}`);
  }

  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new RangeError(`the ${platform} bytecode must have at most ${MAX_BYTECODE_BYTES} bytes, got ${byteCount}`);
  }
  console.log(`${platform}: ${byteCount} of ${MAX_BYTECODE_BYTES} bytes, no file from dev/, test/ or server/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'voice-flashcards-bundles-'));
try {
  exportBundles(outputDirectory);
  const { fileMetadata } = v.parse(metadataSchema, readJsonFile(path.join(outputDirectory, 'metadata.json')));
  for (const platform of PLATFORMS) checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
