// Each release's database and backup, as scripts/makeReleaseFixtures.js kept them.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as tar from 'tar';
import { restore } from '../../backup/restore.js';
import { createApiClient } from '../../cli/apiClient.js';
import { startServer } from '../../index.js';
import { imagesIn, rowsIn, storageForThisFile } from '../support/storedData.js';

const RELEASES = fileURLToPath(new URL('../releases/', import.meta.url));
const newStorage = storageForThisFile();

describe.each(fs.readdirSync(RELEASES))('release %s', release => {
  const fixture = name => `${RELEASES}${release}/${name}`;
  const expected = JSON.parse(fs.readFileSync(fixture('expected.json')));

  async function expectTheClinicIn(settings) {
    const { url, close } = await startServer(settings, {
      clock: () => Date.parse(expected.madeAt),
    });
    try {
      const rows = await rowsIn(settings);
      const shrunk = Object.keys(expected.rowCounts).filter(
        table => rows[table]?.length < expected.rowCounts[table],
      );
      expect(shrunk).toEqual([]);
      expect(imagesIn(settings)).toMatchObject(expected.images);

      const owner = createApiClient(url, expected.ownerTokens);
      for (const [route, items] of Object.entries(expected.lists)) {
        expect({ [route]: await owner.getAll(route) }).toMatchObject({ [route]: items });
      }
      const phone = createApiClient(url, expected.patientTokens);
      const { threadId } = await phone.post('/companion/messages', { text: 'Better now.' });
      await owner.post(`/consultations/${threadId}/replies`, { text: 'Good.' });
      expect((await phone.get('/companion/messages')).items[0].text).toBe('Good.');
    } finally {
      await close();
    }
  }

  test('its database opens', async () => {
    const settings = await newStorage({ isEmbedded: true });
    await tar.extract({ file: fixture('data.tar.gz'), cwd: settings.dataDir });
    await expectTheClinicIn(settings);
  });

  test('its backup restores', async () => {
    const settings = await newStorage();
    await restore(settings, fixture('backup.tar'));
    await expectTheClinicIn(settings);
  });
});
