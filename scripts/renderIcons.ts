// Draws every Android and iOS icon from the drop in assets/icon.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/support/findChromium';

const root = join(__dirname, '..');
const androidRes = join(root, 'android/app/src/main/res');
const iosAssets = join(root, 'ios/Topoff/Images.xcassets');
const svg = readFileSync(join(root, 'assets/icon.svg'), 'utf8');

const launcherSizes = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const bitmaps: { path: string; size: number; cutOut?: string }[] = [
  // Xcode derives the other sizes. The App Store refuses an icon with an alpha channel.
  { path: join(iosAssets, 'AppIcon.appiconset/icon.png'), size: 1024 },
  ...[2, 3].map(scale => ({
    path: join(iosAssets, `LaunchMark.imageset/mark@${scale}x.png`),
    size: 160 * scale,
    cutOut: 'rect { display: none }',
  })),
  ...Object.entries(launcherSizes).flatMap(([density, size]) =>
    Object.entries({ ic_launcher: '18%', ic_launcher_round: '50%' }).map(([name, radius]) => ({
      path: join(androidRes, `mipmap-${density}/${name}.png`),
      size,
      cutOut: `svg { border-radius: ${radius} }`,
    })),
  ),
];

/** The drop is drawn on Android's 108-unit adaptive canvas; `crop` units come off each side. */
function vectorDrawable(outline: string, color: string, sizeDp: number, crop: number) {
  const viewport = 108 - 2 * crop;
  return `<!-- Written by scripts/renderIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group android:translateX="${-crop}" android:translateY="${-crop}">
        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${outline}" />
    </group>
</vector>
`;
}

async function main() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  try {
    const page = await browser.newPage();
    for (const { path, size, cutOut = '' } of bitmaps) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<style>body { margin: 0 } svg { display: block } ${cutOut}</style>${svg}`,
      );
      await page.screenshot({ path, omitBackground: cutOut !== '' });
    }
    const outline = await page.locator('path').getAttribute('d');
    const fill = await page.locator('path').getAttribute('fill');
    if (!outline || !fill) {
      throw new Error('assets/icon.svg needs one <path> with "d" and "fill" attributes.');
    }
    const drawable = (name: string) => join(androidRes, `drawable/${name}.xml`);
    writeFileSync(drawable('ic_launcher_foreground'), vectorDrawable(outline, fill, 108, 0));
    writeFileSync(drawable('ic_notification'), vectorDrawable(outline, '#FFFFFF', 24, 23));
  } finally {
    await browser.close();
  }
}

void main();
