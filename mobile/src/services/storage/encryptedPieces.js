// Turns a value into encrypted pieces of text, and back.
/* global atob, btoa, TextEncoder */
import range from 'lodash/range';
import { loadCipher } from './cipher';

// Far below Android's 2 MB a row, and small enough that encrypting one does not hold up a tap.
const PIECE_BYTES = 32 * 1024;
const ARGUMENTS_PER_CALL = 8192;

const slicesOf = (bytes, size) =>
  range(0, bytes.length, size).map(start => bytes.subarray(start, start + size));

const toBinary = bytes =>
  slicesOf(bytes, ARGUMENTS_PER_CALL)
    .map(slice => String.fromCharCode.apply(null, slice))
    .join('');

function fromBinary(binary) {
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Yields to the event loop between pieces, so that taps and scrolling are not held up. */
async function mapWithPauses(pieces, convert) {
  const converted = [];
  for (const piece of pieces) {
    if (converted.length > 0) await new Promise(resolve => setTimeout(resolve));
    converted.push(await convert(piece));
  }
  return converted;
}

export async function encryptValue(value) {
  const { encrypt } = await loadCipher();
  return mapWithPauses(
    slicesOf(new TextEncoder().encode(JSON.stringify(value)), PIECE_BYTES),
    async bytes => btoa(toBinary(await encrypt(bytes))),
  );
}

export async function decryptValue(pieces) {
  const { decrypt } = await loadCipher();
  const binaries = await mapWithPauses(pieces, async piece =>
    toBinary(await decrypt(fromBinary(atob(piece)))),
  );
  // Reads UTF-8 without TextDecoder, which Hermes lacks.
  return JSON.parse(decodeURIComponent(escape(binaries.join(''))));
}
