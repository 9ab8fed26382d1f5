// Turns an upload into an upright JPEG and its thumbnail. Neither keeps location or other metadata.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { Refusal } from '../../../rules/errors/index.js';
import { oneAtATime } from '../common/oneAtATime.js';

const MAX_MEGAPIXELS = 60;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

// The full size keeps the small squares of an ECG strip readable.
export const IMAGE_SIZES = {
  full: { pixels: 6000, quality: 90 },
  thumb: { pixels: 480, quality: 75 },
};

sharp.cache(false);

async function decodeHeic(bytes) {
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), { workerData: bytes });
  const [{ width, height, data }] = await once(worker, 'message');
  return sharp(Buffer.from(data.buffer), { raw: { width, height, channels: 4 } });
}

async function convert(bytes) {
  const { format, compression, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  }).metadata();
  if (!FORMATS.includes(format)) throw new Refusal('not_an_image');
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_many_pixels', { max: MAX_MEGAPIXELS });
  }
  const picture = compression === 'hevc' ? await decodeHeic(bytes) : sharp(bytes).autoOrient();
  const files = {};
  for (const [size, { pixels, quality }] of Object.entries(IMAGE_SIZES)) {
    files[size] = await picture
      .clone()
      .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      // Optimising would hold the whole picture in memory once more.
      .jpeg({ quality, optimiseCoding: false })
      .toBuffer();
  }
  return files;
}

// A large photo takes hundreds of megabytes while it is decoded.
export const convertImage = oneAtATime(bytes =>
  convert(bytes).catch(error => {
    throw error instanceof Refusal ? error : new Refusal('not_an_image');
  }),
);
