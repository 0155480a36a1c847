import {mkdirSync, writeFileSync} from 'node:fs';
import {test} from '@playwright/test';
import brandMark from '@constants/brandMark.json';
import {LIGHT_THEME} from '@constants/colors';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Homestretch/Images.xcassets';
const LEGACY_ICON_SIZES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const LAUNCH_MARK_SIZE = 240;

const {brand, accent, onBrand} = LIGHT_THEME.colors;
const {viewportSize, track, finishLine} = brandMark;
const markPaths = `<path d="${track}" fill="${accent}"/><path d="${finishLine}" fill="${onBrand}"/>`;

/** A launcher shows the central 72 units of the mark's viewport. */
function createIconSvg(cornerRadius) {
  return `<svg viewBox="18 18 72 72"><rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${brand}"/>${markPaths}</svg>`;
}

const VECTOR_DRAWABLE = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${viewportSize}dp"
    android:height="${viewportSize}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <path android:fillColor="${accent}" android:pathData="${track}" />
    <path android:fillColor="${onBrand}" android:pathData="${finishLine}" />
</vector>
`;

const IMAGES = [
  // The App Store rejects an icon that has an alpha channel.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    size: 1024,
    svg: createIconSvg(0),
    isOpaque: true,
  },
  {
    path: `${IOS_ASSETS}/LaunchMark.imageset/mark@3x.png`,
    size: LAUNCH_MARK_SIZE * 3,
    svg: `<svg viewBox="0 0 ${viewportSize} ${viewportSize}">${markPaths}</svg>`,
  },
  {path: 'docs/images/icon.png', size: 512, svg: createIconSvg(0)},
  ...Object.entries(LEGACY_ICON_SIZES).flatMap(([density, size]) => [
    {path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, size, svg: createIconSvg(14)},
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      size,
      svg: createIconSvg(36),
    },
  ]),
];

test('generate the app icons', async ({page}) => {
  mkdirSync(`${ANDROID_RESOURCES}/drawable`, {recursive: true});
  writeFileSync(`${ANDROID_RESOURCES}/drawable/brand_mark.xml`, VECTOR_DRAWABLE);
  for (const {path, size, svg, isOpaque = false} of IMAGES) {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
    await page.screenshot({path, omitBackground: !isOpaque});
  }
});
