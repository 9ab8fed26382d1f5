export const isDataUri = uri => uri.startsWith('data:');

export const readDataUri = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** The bytes behind a picker's `file:` or `content:` uri, as a data uri. */
export const readLocalFile = async uri => readDataUri(await (await fetch(uri)).blob());

/** The bytes of what `atob` gives. Uint8Array.from would take 25 times as long. */
export function fromBinary(binary) {
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
