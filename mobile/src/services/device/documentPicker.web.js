export async function pickDocument(maxBytes) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: '.xlsx,.csv,.tsv,.txt',
  });
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const [file] = input.files;
  if (!file) return null;
  const { name, size } = file;
  // A copy, since a browser refuses to send a file that was saved again after it was picked.
  return size > maxBytes ? { name } : { name, formFile: new Blob([await file.arrayBuffer()]) };
}
