/** Draws the phone apps' icons from the doorway of the Logo component. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { chromium } from 'playwright-core';
import { Palette } from '../src/theme/palette';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Lintel/Images.xcassets';

/** The lintel and its two posts, in a square of 100. */
const DOORWAY = 'M18,22h64v14h-64z M26,41h13v37h-13z M61,41h13v37h-13z';
const CORNER = 22;

const VECTORS = [
  { name: 'doorway', size: 72, scale: 1 },
  // A launcher shows the middle two thirds, through a mask that can be a circle.
  { name: 'ic_launcher_foreground', size: 108, scale: 0.58 },
  { name: 'ic_notification', size: 24, scale: 1.3 },
];

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const BITMAPS = [
  // Xcode derives every size from this one, and the App Store wants it without transparency.
  { path: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, corner: 0 },
  ...[1, 2, 3].map(scale => ({
    path: `${IOS}/Logo.imageset/logo@${scale}x.png`,
    size: 72 * scale,
    corner: CORNER,
  })),
  ...Object.entries(DENSITIES).map(([density, scale]) => ({
    path: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    size: 48 * scale,
    corner: CORNER,
  })),
];

function save(path: string, content: string | Buffer) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

async function drawIcons() {
  for (const { name, size, scale } of VECTORS) {
    save(
      `${ANDROID}/drawable/${name}.xml`,
      `<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:fillColor="${Palette.onDark}" android:pathData="${DOORWAY}" />
    </group>
</vector>
`,
    );
  }

  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  const page = await browser.newPage();
  for (const { path, size, corner } of BITMAPS) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="0 0 100 100">
        <rect width="100" height="100" rx="${corner}" fill="${Palette.brand}" />
        <path d="${DOORWAY}" fill="${Palette.onDark}" />
      </svg>`,
    );
    save(
      path,
      await page.locator('svg').screenshot({ omitBackground: corner > 0 }),
    );
  }
  await browser.close();
}

void drawIcons();
