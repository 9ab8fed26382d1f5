// Turns a value into encrypted pieces of text, and back, without holding up the screen.
// The pieces hold lines of JSON: the value, and then the rest of its picture in short strings, so
// that no step has to write or parse megabytes. No piece spans two lines.
/* global atob, btoa, TextEncoder */
import range from 'lodash/range';
import { loadCipher } from './cipher';
import { inTimeSlice } from './timeSlices';

// Small enough that a phone encrypts one within a frame.
const PIECE_BYTES = 16 * 1024;
// With its quotes and line break, it fills one piece.
const LINE_CHARACTERS = PIECE_BYTES - 3;
const ARGUMENTS_PER_CALL = 8192;
// A small value never waits for a timer, since Android stops those in the background.
const IMMEDIATE_PIECES = 2;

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

// A picture is a data uri, alone or as a value's `uri`.
const pictureIn = value => [value, value?.uri].find(text => typeof text === 'string');
const withPicture = (value, uri) => (typeof value === 'string' ? uri : { ...value, uri });

function* linesOf(value) {
  const picture = pictureIn(value);
  yield picture ? withPicture(value, picture.slice(0, LINE_CHARACTERS)) : value;
  for (let start = LINE_CHARACTERS; start < picture?.length; start += LINE_CHARACTERS) {
    yield picture.slice(start, start + LINE_CHARACTERS);
  }
}

const runStep = (index, step) => (index < IMMEDIATE_PIECES ? step() : inTimeSlice(step));

export async function encryptValue(value) {
  const { encrypt } = await loadCipher();
  const pieces = [];
  for (const line of linesOf(value)) {
    const encoded = new TextEncoder().encode(`${JSON.stringify(line)}\n`);
    for (const bytes of slicesOf(encoded, PIECE_BYTES)) {
      pieces.push(await runStep(pieces.length, async () => btoa(toBinary(await encrypt(bytes)))));
    }
  }
  return pieces;
}

/** Where the last character starts, if it takes several bytes and so may be cut short. */
function endOfWholeCharacters(bytes) {
  let end = bytes.length;
  while (bytes[end - 1] >= 0x80 && bytes[end - 1] < 0xc0) end -= 1;
  return bytes[end - 1] >= 0xc0 ? end - 1 : end;
}

/** Reads UTF-8 a piece at a time, without TextDecoder, which Hermes lacks. */
function createDecoder() {
  let rest = '';
  return bytes => {
    const end = endOfWholeCharacters(bytes);
    const whole = rest + toBinary(bytes.subarray(0, end));
    rest = toBinary(bytes.subarray(end));
    return decodeURIComponent(escape(whole));
  };
}

export async function decryptValue(pieces) {
  const { decrypt } = await loadCipher();
  const decode = createDecoder();
  const lines = [];
  let texts = [];
  for (const [index, piece] of pieces.entries()) {
    await runStep(index, async () => {
      const text = decode(await decrypt(fromBinary(atob(piece))));
      texts.push(text);
      // Release 0.1.0 stored one line, without its line break.
      if (!text.endsWith('\n') && index < pieces.length - 1) return;
      lines.push(JSON.parse(texts.join('')));
      texts = [];
    });
  }
  const [value, ...rest] = lines;
  return rest.length > 0 ? withPicture(value, [pictureIn(value), ...rest].join('')) : value;
}
