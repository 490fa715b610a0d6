// Exports the iOS and Android release bundles to dist/, and reads that export.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, waitForSuccess } from './childProcess';
import { startExpoCli } from './runner/expo';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface PlatformFiles {
  /** Relative to dist/. */
  bundle: string;
  assets: { ext: string }[];
}

const METADATA_PATH = 'metadata.json';

export async function exportBundles(): Promise<void> {
  const args = ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await waitForSuccess(await startExpoCli(args));
}

export function readPlatformFiles(platform: Platform): PlatformFiles {
  const { fileMetadata } = readExportedJson<{ fileMetadata: Record<Platform, PlatformFiles> }>(METADATA_PATH);
  return fileMetadata[platform];
}

export function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(getExportPath(relativePath), 'utf8')) as Content;
}

export function getExportPath(relativePath: string): string {
  return path.join(PROJECT_DIRECTORY, 'dist', relativePath);
}
