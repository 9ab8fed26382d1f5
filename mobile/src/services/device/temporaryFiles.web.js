// A browser hands a picked file over in memory, and leaves no copy.
export async function removeTemporaryFile() {}

export async function clearTemporaryFiles() {}
