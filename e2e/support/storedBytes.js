// What a page has stored on the device, for tests that look for patient data in it.
import { eventually } from '../../server/__tests__/support/expectations.js';

/** Every key and value of localStorage and IndexedDB, with base64 also decoded, and any CryptoKey. */
export const readStorage = page =>
  page.evaluate(async () => {
    const done = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const entries = Object.entries(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const rows = database.transaction(table).objectStore(table);
        const [keys, values] = await Promise.all([done(rows.getAllKeys()), done(rows.getAll())]);
        entries.push(...keys.map((key, index) => [key, values[index]]));
      }
      database.close();
    }
    const decoded = value =>
      /^[A-Za-z0-9+/]+=*$/.test(value) && value.length % 4 === 0
        ? new TextDecoder().decode(Uint8Array.from(atob(value), letter => letter.charCodeAt(0)))
        : '';
    return {
      names: entries.map(([key]) => key),
      text: entries.map(([key, value]) => `${key} ${value} ${decoded(value)}`).join('\n'),
      keys: entries
        .filter(([, value]) => value instanceof CryptoKey)
        .map(([, { extractable }]) => ({ extractable })),
    };
  });

export const storedNames = async phone => (await readStorage(phone.page)).names.join('\n');

/** Waits until each part is in the name of something stored. */
export const hasStored = (phone, ...parts) =>
  eventually(async () => {
    const names = await storedNames(phone);
    parts.forEach(part => expect(names).toContain(part));
  });
