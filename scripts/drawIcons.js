// Redraws the phones' and the browser's icons from mobile/assets/icon.svg: node scripts/drawIcons.js
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './commands.js';

const ANDROID = 'mobile/android/app/src/main/res';
const IOS = 'mobile/ios/AfibDoctor/Images.xcassets';
const WEB = 'mobile/web/public/icons';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icon = fs.readFileSync(path.join(ROOT, 'mobile/assets/icon.svg'), 'utf8');
const withCorners = radius => icon.replace(/ rx="\d+"/, ` rx="${radius}"`);

const draw = (svg, pixels) => sharp(Buffer.from(svg), { density: 720 }).resize(pixels);

/** The heart alone, its pulse line cut out, for where the system tints a shape. */
async function drawShape(pixels, viewBox) {
  const onBlack = withCorners(0)
    .replace(/viewBox=".*?"/, `viewBox="${viewBox}"`)
    .replace(/#(?!FFFFFF)[0-9A-F]{6}/g, '#000000');
  const opacity = await draw(onBlack, pixels).flatten().toColourspace('b-w').png().toBuffer();
  const white = { width: pixels, height: pixels, channels: 3, background: 'white' };
  return sharp({ create: white }).joinChannel(opacity);
}

async function save(file, image) {
  fs.mkdirSync(path.dirname(path.join(ROOT, file)), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path.join(ROOT, file));
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
  await save(`${launcher}.png`, draw(icon, 48 * scale));
  await save(`${launcher}_round.png`, draw(withCorners(54), 48 * scale));
  // A launcher shows only the middle two thirds of an adaptive icon.
  await save(`${launcher}_foreground.png`, await drawShape(108 * scale, '-27 -27 162 162'));
  await save(
    `${ANDROID}/drawable-${density}/ic_notification.png`,
    await drawShape(24 * scale, '14 16 80 80'),
  );
}

// iOS rounds the corners itself, and the App Store refuses transparency.
await save(`${IOS}/AppIcon.appiconset/icon.png`, draw(withCorners(0), 1024).flatten());
await save(`${IOS}/LaunchIcon.imageset/icon.png`, await drawShape(480, '0 0 108 108'));

for (const pixels of [192, 512]) await save(`${WEB}/${pixels}.png`, draw(icon, pixels));
// The heart lies within the middle four fifths, which every mask leaves.
await save(`${WEB}/maskable.png`, draw(withCorners(0), 512));
await save(`${WEB}/apple.png`, draw(withCorners(0), 180).flatten());
await save(`${WEB}/badge.png`, await drawShape(96, '14 16 80 80'));
