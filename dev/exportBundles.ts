// Exports the iOS and Android release bundles to dist/, and fails if either contains an excluded module.
import { exportBundles, type Platform, PLATFORMS, readExportedJson, readPlatformFiles } from './bundles';
import { exitWithError } from './setupError';

const EXCLUDED_DIRECTORIES = [
  '/dev/',
  // The app imports zod/v3. Metro cannot remove the 0.5 MB of locales and tools that `zod` also exports.
  '/node_modules/zod/v4/',
];

function checkBundleSources(platform: Platform): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${readPlatformFiles(platform).bundle}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`the source map of platform=${platform} does not list /src/App.tsx`);
  }
  const excludedSources = sources.filter((source) =>
    EXCLUDED_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
  if (excludedSources.length > 0) {
    throw new Error(`the bundle of platform=${platform} contains ${excludedSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from ${EXCLUDED_DIRECTORIES.join(' or ')}`);
}

exportBundles()
  .then(() => PLATFORMS.forEach(checkBundleSources))
  .catch(exitWithError);
