// Exports the iOS and Android release bundles to dist/, and fails if either contains a module from dev/.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, waitForSuccess } from './childProcess';
import { startExpoCli } from './runner/expo';
import { exitWithError } from './setupError';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

async function exportBundles(): Promise<void> {
  const args = ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await waitForSuccess(await startExpoCli(args));
  PLATFORMS.forEach(checkBundleSources);
}

function checkBundleSources(platform: Platform): void {
  const { fileMetadata } = readExportedJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    'metadata.json',
  );
  const { sources } = readExportedJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`the source map of platform=${platform} does not list /src/App.tsx`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`the bundle of platform=${platform} contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'dist', relativePath), 'utf8')) as Content;
}

exportBundles().catch(exitWithError);
