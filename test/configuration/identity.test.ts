import {LIGHT_THEME} from '@constants/colors';
import {readBytes, readText, readXml} from './support/projectFiles';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const PNG_COLOR_TYPE_RGB = 2;

function readPngHeader(path) {
  const bytes = readBytes(path);
  return {width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25]};
}

test('the iOS icon is 1024 pixels square and has no alpha channel', () => {
  expect(readPngHeader('ios/Homestretch/Images.xcassets/AppIcon.appiconset/icon.png')).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});

describe.each(['ic_launcher', 'ic_launcher_round'])('the Android icon %s', name => {
  test('has adaptive and monochrome layers', () => {
    expect(
      readXml(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/${name}.xml`)['adaptive-icon'],
    ).toMatchObject({
      background: {'android:drawable': '@color/brand'},
      foreground: {'android:drawable': '@drawable/brand_mark'},
      monochrome: {'android:drawable': '@drawable/brand_mark'},
    });
  });

  test.each([
    ['mdpi', 48],
    ['hdpi', 72],
    ['xhdpi', 96],
    ['xxhdpi', 144],
    ['xxxhdpi', 192],
  ])('has a legacy %s image of %i pixels', (density, width) => {
    expect(readPngHeader(`${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`).width).toBe(width);
  });
});

test('the Android launch screen has the brand colour', () => {
  expect(readXml(`${ANDROID_RESOURCES}/values/colors.xml`).resources.color).toContainEqual({
    name: 'brand',
    '#text': LIGHT_THEME.colors.brand,
  });
});

test('the iOS launch screen has the brand colour', () => {
  const [, ...channels] = readText('ios/Homestretch/LaunchScreen.storyboard').match(
    /red="(.+?)" green="(.+?)" blue="(.+?)"/,
  );
  const hex = Buffer.from(channels.map(channel => Math.round(channel * 255))).toString('hex');

  expect(`#${hex.toUpperCase()}`).toBe(LIGHT_THEME.colors.brand);
});
