/* eslint-env node, es2022 */
// Renders every icon and launch image from appIcon.svg. Run from the repository root:
//   CHROMIUM_PATH=$(command -v chromium) node scripts/icons/renderIcons.mjs
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/SunnyRouteFinder/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// `elementId` names a drawing in appIcon.svg. `extent` is the side of the image in
// that file's units, in which the disc measures 100. `size` is in points.
const IOS_ICON = {
  elementId: 'disc',
  extent: 116,
  size: 1024,
  background: '#FAF6EE',
};
// Android 12 shows the central 192 of 288 points.
const LAUNCH_LOGO = { elementId: 'disc', extent: 180, size: 288 };
// A launcher shows the central 72 of an adaptive layer's 108 points.
const ADAPTIVE_LAYER = { extent: 150, size: 108 };
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', { elementId: 'disc', extent: 108, size: 48 }],
  [
    'mipmap',
    'ic_launcher_background',
    { ...ADAPTIVE_LAYER, elementId: 'sun-and-shade' },
  ],
  ['mipmap', 'ic_launcher_foreground', { ...ADAPTIVE_LAYER, elementId: 'fox' }],
  [
    'mipmap',
    'ic_launcher_monochrome',
    { ...ADAPTIVE_LAYER, elementId: 'fox-silhouette' },
  ],
  [
    'drawable',
    'ic_notification',
    { elementId: 'fox-silhouette', extent: 68, size: 24 },
  ],
  ['drawable', 'launch_logo', LAUNCH_LOGO],
];

const [definitions] = readFileSync('scripts/icons/appIcon.svg', 'utf8').match(
  /<defs>.*<\/defs>/s,
);
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--disable-background-networking'],
});
const page = await browser.newPage();

async function renderImage(path, image, scale) {
  const { elementId, extent, size, background = 'none' } = image;
  await page.setViewportSize({ width: size * scale, height: size * scale });
  await page.setContent(`
    <body style="margin: 0; background: ${background}">
      <svg display="block" viewBox="${[
        -extent / 2,
        -extent / 2,
        extent,
        extent,
      ]}">
        ${definitions}<use href="#${elementId}"/>
      </svg>
    </body>`);
  await page.screenshot({ path, omitBackground: background === 'none' });
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [type, name, image] of ANDROID_IMAGES) {
    const path = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
    await renderImage(path, image, scale);
  }
}
await renderImage(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, IOS_ICON, 1);
for (const scale of [2, 3]) {
  const path = `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
  await renderImage(path, LAUNCH_LOGO, scale);
}
await renderImage('src/components/launch/launchLogo.png', LAUNCH_LOGO, 3);
await browser.close();
