import { fromBinary, readDataUri } from './dataUri';

export async function pickImages({ source, limit }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic',
    multiple: limit > 1,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    [...input.files]
      .slice(0, limit)
      .map(async file => ({
        uri: await readDataUri(file),
        name: file.name,
        type: file.type,
        size: file.size,
      })),
  );
}

export const asFormFile = async ({ uri, name, type }) =>
  new File([fromBinary(atob(uri.split(',')[1] ?? ''))], name, { type });
