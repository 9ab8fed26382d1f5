// Encrypting in steps: every value comes back, and no step handles a whole photo.
import fc from 'fast-check';
import range from 'lodash/range';
import { Buffer } from 'node:buffer';
import { loadCipher, renewKey } from '../services/storage/cipher';
import { decryptValue, encryptValue } from '../services/storage/encryptedPieces';
import { inTimeSlice } from '../services/storage/timeSlices';

beforeAll(renewKey);
afterEach(() => jest.restoreAllMocks());

// Repeated, so that the ends of pieces and lines fall inside characters of every width.
const longText = fc
  .tuple(
    fc.array(fc.constantFrom('a', 'é', '欧', '𠮷', '\n', '"', '\\', '%'), { minLength: 1 }),
    fc.integer({ min: 0, max: 9000 }),
  )
  .map(([characters, times]) => characters.join('').repeat(times));

const values = fc.oneof(
  longText,
  fc.record({ uri: longText, name: longText }),
  fc.array(longText, { maxLength: 2 }),
  fc.constantFrom(null, 0, true, '', {}, { uri: '' }, { uri: null }),
);

async function encryptAsFirstRelease(value) {
  const { encrypt } = await loadCipher();
  const bytes = Uint8Array.from(Buffer.from(JSON.stringify(value)));
  return range(0, bytes.length, 32768).map(start =>
    Buffer.from(encrypt(bytes.subarray(start, start + 32768))).toString('base64'),
  );
}

test.each([
  ['now', encryptValue],
  ['by release 0.1.0', encryptAsFirstRelease],
])('any value that was encrypted %s comes back', (_, encrypt) =>
  fc.assert(
    fc.asyncProperty(values, async value =>
      expect(await decryptValue(await encrypt(value))).toEqual(value),
    ),
    { seed: 16, numRuns: 60 },
  ),
);

const PHOTO = `data:image/jpeg;base64,${'Photo000'.repeat(2 ** 15)}`;

test.each([
  ['cached', PHOTO],
  ['picked', { uri: PHOTO, name: 'ecg.jpg' }],
])('a %s photo is never written, decoded or parsed in one step', async (_, value) => {
  const stringify = jest.spyOn(JSON, 'stringify');
  const readers = [jest.spyOn(JSON, 'parse'), jest.spyOn(global, 'decodeURIComponent')];

  expect(await decryptValue(await encryptValue(value))).toEqual(value);

  const texts = [
    ...stringify.mock.results.map(result => result.value),
    ...readers.flatMap(({ mock }) => mock.calls.map(([text]) => text)),
  ];
  expect(Math.max(...texts.map(({ length }) => length))).toBeLessThan(17000);
});

test('jobs share one slice, and a timer runs between slices', async () => {
  let now = global.performance.now();
  jest.spyOn(global.performance, 'now').mockImplementation(() => now);
  const timers = jest.spyOn(global, 'setTimeout');
  now += 100;
  const slices = [];
  const step = () => {
    now += 5;
    slices.push(timers.mock.calls.length);
  };

  await Promise.all(range(6).map(() => inTimeSlice(step)));

  expect(slices).toEqual([1, 1, 2, 2, 3, 3]);
});
