// A stored picture at the largest size that a phone can draw whole.
import sharp from 'sharp';
import { MAX_SCREEN_PIXELS } from '../../../rules/schemas/images.js';
import { oneAtATime } from '../common/oneAtATime.js';
import { readImage } from './access.js';
import { IMAGE_SIZES } from './conversion.js';

const shrink = oneAtATime(jpeg =>
  sharp(jpeg)
    .resize(MAX_SCREEN_PIXELS, MAX_SCREEN_PIXELS, { fit: 'inside' })
    .jpeg({ quality: IMAGE_SIZES.full.quality, optimiseCoding: false })
    .toBuffer(),
);

/** Made when asked for, since most photos fit as they are and a phone keeps what it has loaded. */
export async function readScreenImage(scope, id) {
  const full = await readImage(scope, id, 'full');
  const { width, height } = await sharp(full).metadata();
  return Math.max(width, height) > MAX_SCREEN_PIXELS ? shrink(full) : full;
}
