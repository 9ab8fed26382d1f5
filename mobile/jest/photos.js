// Photos in the phone's temporary folder, which can be read and uploaded as React Native does it.
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import * as imagePicker from '../src/services/device/imagePicker';
import { asFormFile } from '../src/services/device/imagePicker.web';
import { PICTURE } from './devices';
import { temporaryFolderForThisFile } from './temporaryFolder';

const nodeFetch = global.fetch;

async function phoneFetch(url, options) {
  if (!String(url).startsWith('file:')) return nodeFetch(url, options);
  if (!fs.existsSync(new URL(url))) throw new TypeError('Network request failed');
  const bytes = fs.readFileSync(new URL(url));
  return { blob: async () => new Blob([bytes], { type: PICTURE.type }) };
}

class PhoneFileReader {
  async readAsDataURL(blob) {
    const bytes = Buffer.from(await new Blob([blob]).arrayBuffer());
    this.result = `data:${blob.type};base64,${bytes.toString('base64')}`;
    this.onload();
  }
}

/** The temporary folder, with `addPhoto(name)`, which puts PICTURE there and gives its uri. */
export function photosForThisFile() {
  const folder = temporaryFolderForThisFile();
  beforeEach(() => {
    Object.assign(global, { fetch: phoneFetch, FileReader: PhoneFileReader });
    // Node's FormData takes files as a browser's does.
    jest.spyOn(imagePicker, 'asFormFile').mockImplementation(asFormFile);
  });
  return {
    ...folder,
    addPhoto(name) {
      const uri = folder.add(name);
      fs.writeFileSync(new URL(uri), PICTURE.uri.split(',')[1], 'base64');
      return uri;
    },
  };
}
