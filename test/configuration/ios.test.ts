import {existsSync} from 'node:fs';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import {readText, resolveProjectPath} from './support/projectFiles';
import {infoPlist, listBuildPhaseFiles, listBuildSettingValues} from './support/xcodeProject';

test('uses the bundle identifier app.homestretch', () => {
  expect(listBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
    'app.homestretch',
    'app.homestretch',
  ]);
});

test('has the version in package.json', () => {
  expect(listBuildSettingValues('MARKETING_VERSION')).toEqual([
    packageJson.version,
    packageJson.version,
  ]);
});

test('builds only files that exist', () => {
  const paths = [...listBuildPhaseFiles('Sources'), ...listBuildPhaseFiles('Resources')];

  expect(paths.filter(path => !existsSync(resolveProjectPath(path)))).toEqual([]);
});

test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
  '%s has portrait and both landscapes',
  key => {
    expect(infoPlist[key]).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  },
);

test('lists English and Japanese', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'ja']);
});

test('has one purpose string, for the Photos framework that react-native-fs links', () => {
  const purposeStrings = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(purposeStrings).toEqual([['NSPhotoLibraryUsageDescription', expect.stringMatching(/\S/)]]);
});

describe('scene lifecycle', () => {
  const sceneDelegate = readText('ios/Homestretch/SceneDelegate.swift');

  test('declares a single scene with SceneDelegate', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
        ],
      },
    });
  });

  test('compiles SceneDelegate', () => {
    expect(listBuildPhaseFiles('Sources')).toContain('ios/Homestretch/SceneDelegate.swift');
  });

  test('starts the registered component from SceneDelegate', () => {
    expect(sceneDelegate).toContain(`withModuleName: "${appJson.name}"`);
  });

  test('does not also start React Native from AppDelegate', () => {
    expect(readText('ios/Homestretch/AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('assigns AppDelegate.window', () => {
    expect(sceneDelegate).toContain('appDelegate.window = window');
  });
});
