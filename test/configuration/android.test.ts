import {existsSync, readdirSync} from 'node:fs';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import {extractBlock, readText, readXml, resolveProjectPath} from './support/projectFiles';

const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const {application} = readXml(MAIN_MANIFEST_PATH).manifest;
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText('android/app/src/main/java/app/homestretch/MainActivity.kt');

function listPermissions(manifestPath: string) {
  const {manifest} = readXml(manifestPath);
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(tagName => manifest[tagName] ?? [])
    .map(element => ({
      name: element['android:name'],
      isRemoved: element['tools:node'] === 'remove',
    }));
}

/** Covers the npm dependencies. Only a Gradle build resolves the manifests of Maven artifacts. */
function listLibraryManifestPaths(): string[] {
  return Object.keys(packageJson.dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main`)
    .concat('node_modules/react-native/ReactAndroid/src/main')
    .map(resolveProjectPath)
    .filter(directory => existsSync(directory))
    .flatMap(directory =>
      readdirSync(directory)
        .filter(fileName => fileName.startsWith('AndroidManifest'))
        .map(fileName => `${directory}/${fileName}`),
    );
}

describe('permissions', () => {
  test('the main manifest requests none', () => {
    expect(listPermissions(MAIN_MANIFEST_PATH).filter(({isRemoved}) => !isRemoved)).toEqual([]);
  });

  test('the main manifest removes exactly those that libraries merge in', () => {
    const mergedNames = listLibraryManifestPaths()
      .flatMap(listPermissions)
      .map(({name}) => name);
    const removedNames = listPermissions(MAIN_MANIFEST_PATH)
      .filter(({isRemoved}) => isRemoved)
      .map(({name}) => name);

    expect(new Set(removedNames)).toEqual(new Set(mergedNames));
  });

  test('no release manifest overrides the main one', () => {
    expect(existsSync(resolveProjectPath('android/app/src/release/AndroidManifest.xml'))).toBe(
      false,
    );
  });

  test('a debug build requests INTERNET for Metro', () => {
    expect(listPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
      {name: 'android.permission.INTERNET', isRemoved: false},
    ]);
  });
});

describe('application', () => {
  test.each(['android:allowBackup', 'android:enableOnBackInvokedCallback'])(
    'sets %s to false',
    attribute => {
      expect(application[attribute]).toBe('false');
    },
  );

  test('lists English and Japanese', () => {
    const resourcePath = application['android:localeConfig'].replace('@', '');
    const {locale} = readXml(`android/app/src/main/res/${resourcePath}.xml`)['locale-config'];

    expect(locale).toEqual([{'android:name': 'en'}, {'android:name': 'ja'}]);
  });
});

describe('activity', () => {
  test('does not lock the orientation', () => {
    expect(application.activity['android:screenOrientation']).toBeUndefined();
  });

  test('is not recreated by rotation or a theme change', () => {
    expect(application.activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenLayout', 'screenSize', 'uiMode']),
    );
  });

  test('starts the registered component', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appJson.name}"`);
  });

  test('sets the fragment factory before super.onCreate', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate\(/,
    );
  });
});

describe('Gradle', () => {
  test('uses the application id app.homestretch', () => {
    expect(extractBlock(buildScript, 'defaultConfig')).toContain('applicationId "app.homestretch"');
  });

  test('takes versionName from package.json', () => {
    expect(extractBlock(buildScript, 'defaultConfig')).toContain('versionName packageJson.version');
  });

  test.each(['edgeToEdgeEnabled', 'hermesEnabled', 'newArchEnabled'])('sets %s', property => {
    expect(readText('android/gradle.properties')).toMatch(new RegExp(`^${property}=true$`, 'm'));
  });

  test('reads the release credentials from Gradle properties', () => {
    const signingConfig = extractBlock(extractBlock(buildScript, 'signingConfigs'), 'release');

    expect(signingConfig.trim().split(/\s*\n\s*/)).toEqual([
      'storeFile file(project.property("HOMESTRETCH_UPLOAD_STORE_FILE"))',
      'storePassword project.property("HOMESTRETCH_UPLOAD_STORE_PASSWORD")',
      'keyAlias project.property("HOMESTRETCH_UPLOAD_KEY_ALIAS")',
      'keyPassword project.property("HOMESTRETCH_UPLOAD_KEY_PASSWORD")',
    ]);
  });

  test('signs a release with no debug fallback', () => {
    const buildType = extractBlock(extractBlock(buildScript, 'buildTypes'), 'release');

    expect(buildType.match(/signingConfig.*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ]);
  });
});
