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
