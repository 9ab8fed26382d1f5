import { readdir } from 'node:fs/promises';

/** Imports every subject's file in a folder, so that a new one needs no list to be updated. */
export async function importFolder(folderUrl) {
  const names = (await readdir(folderUrl)).filter(name => name.endsWith('.js')).sort();
  const modules = [];
  for (const name of names) {
    modules.push({ name: name.replace(/\.js$/, ''), ...(await import(new URL(name, folderUrl))) });
  }
  return modules;
}
