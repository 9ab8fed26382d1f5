// A browser hands a picked file over in memory, and leaves no copy.
export const currentUriOf = uri => uri;

export async function removeTemporaryFile() {}

export async function clearTemporaryFiles() {}
