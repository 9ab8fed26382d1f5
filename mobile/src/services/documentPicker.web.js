export async function pickDocument() {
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
  return {
    name: file.name,
    size: file.size,
    // A copy, since a browser refuses to send a file that was saved again after it was picked.
    asFormFile: async () => new Blob([await file.arrayBuffer()]),
  };
}
