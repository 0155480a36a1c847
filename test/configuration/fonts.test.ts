import {readBytes, readText, readXml} from './support/projectFiles';
import {parseFontFace} from './support/trueType';
import {infoPlist, listBuildPhaseFiles} from './support/xcodeProject';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

/** Follows the registration in MainApplication through the font family XML to a file. */
function resolveAndroidFont(family: string, weight: number): string {
  const application = readText(
    `${ANDROID_SOURCE_DIRECTORY}/java/app/homestretch/MainApplication.kt`,
  );
  const [, resourceName] = application.match(
    new RegExp(`addCustomFont\\(this, "${family}", R\\.font\\.(\\w+)\\)`),
  );
  const fonts = readXml(`${ANDROID_SOURCE_DIRECTORY}/res/font/${resourceName}.xml`)['font-family']
    .font;
  const reference = fonts.find(font => font['app:fontWeight'] === String(weight))['app:font'];
  return `${ANDROID_SOURCE_DIRECTORY}/res/${reference.replace('@', '')}.ttf`;
}

describe.each([
  {family: 'Inter', weight: 400, fileName: 'Inter-Regular.ttf'},
  {family: 'Inter', weight: 500, fileName: 'Inter-Medium.ttf'},
  {family: 'Inter', weight: 600, fileName: 'Inter-SemiBold.ttf'},
  {family: 'Inter', weight: 700, fileName: 'Inter-Bold.ttf'},
  {family: 'IBM Plex Sans JP', weight: 400, fileName: 'IBMPlexSansJP-Regular.ttf'},
  {family: 'IBM Plex Sans JP', weight: 700, fileName: 'IBMPlexSansJP-Bold.ttf'},
])('$family $weight', ({family, weight, fileName}) => {
  const assetPath = `assets/fonts/${fileName}`;

  test('declares its family and weight in the font file', () => {
    expect(parseFontFace(readBytes(assetPath))).toEqual({family, weight});
  });

  test('is listed in UIAppFonts', () => {
    expect(infoPlist.UIAppFonts).toContain(fileName);
  });

  test('is copied into the iOS app bundle', () => {
    expect(listBuildPhaseFiles('Resources')).toContain(assetPath);
  });

  test('resolves on Android to an identical copy of the asset', () => {
    const androidFont = readBytes(resolveAndroidFont(family, weight));

    expect(androidFont.equals(readBytes(assetPath))).toBe(true);
  });
});
