// What the viewer asks a phone to decode.
import { render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { BoundedImage } from '../components/images/BoundedImage';
import { startTranslations } from '../i18n';
import { imageSizeOf } from '../services/imageSize';

beforeAll(() => startTranslations('en', () => {}));

/** A real picture, with metadata before its size. sharp does not load under the phone's preset. */
function pictureOf(width, height, format, options = {}) {
  const script = `require('sharp')({ create: { width: ${width}, height: ${height}, channels: 3, background: 'white' } })
    .withMetadata({ orientation: 6 }).toFormat('${format}', ${JSON.stringify(options)})
    .toBuffer().then(bytes => process.stdout.write(bytes))`;
  const bytes = execFileSync(process.execPath, ['-e', script]);
  // Android gives a download no type.
  return `data:application/octet-stream;base64,${bytes.toString('base64')}`;
}

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
])('the size of a %s %j is read from its header', (format, options) => {
  expect(imageSizeOf(pictureOf(700, 301, format, options))).toEqual({ width: 700, height: 301 });
});

test('a picture that is cut short anywhere in its header does not throw', () => {
  const [prefix, base64] = pictureOf(8, 8, 'jpeg').split(',');
  for (let length = 0; length <= base64.length; length += 4) {
    expect(() => imageSizeOf(`${prefix},${base64.slice(0, length)}`)).not.toThrow();
  }
});

test.each([
  [4032, 3024, 'jpeg', 'none', 4096],
  [300, 4096, 'png', 'none', 4096],
  [4097, 300, 'jpeg', 'resize', 2048],
  [6000, 4500, 'jpeg', 'resize', 2048],
  [800, 600, 'webp', 'resize', 2048],
])('%i × %i as %s is decoded by "%s", in a view of %i px', (w, h, format, method, pixels) => {
  render(<BoundedImage uri={pictureOf(w, h, format)} width={390} height={700} transform={[]} />);

  expect(screen.getByLabelText('Picture').props.resizeMethod).toBe(method);
  const { height, transform } = StyleSheet.flatten(screen.UNSAFE_getByType(View).props.style);
  expect(height * PixelRatio.get()).toBeCloseTo(pixels);
  expect(height * transform[0].scale).toBeCloseTo(700);
});
