// Exports the iOS and Android release bundles to dist/, and fails if either contains a module from dev/.
import { exportBundles, type Platform, PLATFORMS, readExportedJson, readPlatformFiles } from './bundles';
import { exitWithError } from './setupError';

function checkBundleSources(platform: Platform): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${readPlatformFiles(platform).bundle}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`the source map of platform=${platform} does not list /src/App.tsx`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`the bundle of platform=${platform} contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

exportBundles()
  .then(() => PLATFORMS.forEach(checkBundleSources))
  .catch(exitWithError);
