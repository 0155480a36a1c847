import path from 'node:path';
import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

function resolveForBrowser(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

export const metroConfig = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  resolver: {
    platforms: ['web'],
    resolveRequest: resolveForBrowser,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: {
    // The defaults initialise the native runtime.
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {babelTransformerPath: path.join(import.meta.dirname, 'babelTransformer.js')},
  watchFolders: [PROJECT_ROOT],
});
