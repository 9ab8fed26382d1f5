import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { backUp } from '../../backup/backUp.js';
import { restore } from '../../backup/restore.js';
import { flag, key, string } from '../../models/core/columns.js';
import { loadMigrations, migrate } from '../../models/migrator/index.js';
import { environmentFor } from '../support/serverProcess.js';
import { rowsIn, storageForThisFile } from '../support/storedData.js';
import { up as everyOperation } from './support/everyOperation.js';
import { contentsOf, FIRST_BACKUP, withFirstRelease } from './support/firstRelease.js';
import { followedBy } from './support/followedBy.js';

const KILLED_UPGRADE = fileURLToPath(new URL('support/killedUpgrade.js', import.meta.url));
const newStorage = storageForThisFile();
const oldClinic = async () => withFirstRelease(await newStorage());
const fail = () => Promise.reject(new Error('Failed half-way'));
let before, uninterrupted;

beforeAll(async () => {
  const settings = await oldClinic();
  before = await contentsOf(settings);
  await migrate(settings, followedBy(everyOperation));
  uninterrupted = await contentsOf(settings);
  const [{ id, patientId, pulse }] = before.rows.readings;
  expect(uninterrupted.rows.readings).toEqual([{ id, patientId, pulse: pulse + 1 }]);
});

test('killed after each of its statements in turn, an upgrade ends as if it never was', async () => {
  const settings = await oldClinic();
  const log = path.join(settings.dataDir, 'statements');
  fs.writeFileSync(log, '');
  for (;;) {
    const child = spawn(process.execPath, [KILLED_UPGRADE, log], {
      env: { ...process.env, ...environmentFor(settings) },
      stdio: 'inherit',
    });
    const [code, signal] = await once(child, 'exit');
    if (code === 0) break;
    expect(signal).toBe('SIGKILL');
    if (!settings.databaseUrl) expect(await contentsOf(settings)).toEqual(before);
  }
  const killedAfter = fs.readFileSync(log, 'utf8');
  for (const statement of ['UPDATE vitals', 'DROP TABLE', 'RENAME COLUMN', 'DROP INDEX']) {
    expect(killedAfter).toContain(statement);
  }
  expect(await contentsOf(settings)).toEqual(uninterrupted);
  expect((await rowsIn(settings)).migrations.at(-1)).toEqual({ name: '10-next' });
});

test('a migration that throws midway keeps the rows, and the next start finishes it', async () => {
  const settings = await oldClinic();
  const endingWith = work =>
    followedBy(async schema => {
      await everyOperation(schema);
      await schema.changeData(work);
    });
  const broken = endingWith(({ query }) => query('DELETE FROM records').then(fail));
  await expect(migrate(settings, broken)).rejects.toThrow('Failed half-way');

  if (settings.databaseUrl) {
    expect(await contentsOf(settings)).toEqual(uninterrupted);
    await expect(migrate(settings, followedBy())).rejects.toThrow('A newer release');
  } else {
    expect(await contentsOf(settings)).toEqual(before);
  }
  await migrate(
    settings,
    endingWith(() => {}),
  );
  expect(await contentsOf(settings)).toEqual(uninterrupted);
});

test('a refused step is refused again, and not taken for done', async () => {
  const settings = await oldClinic();
  const upgrade = followedBy(async schema => {
    await schema.addColumn('patients', 'isFrail', flag());
    await schema.createTable('records', { id: key() });
  });
  await expect(migrate(settings, upgrade)).rejects.toThrow('records exists');
  await expect(migrate(settings, upgrade)).rejects.toThrow('records exists');
});

test('no variable carries from step to step, as none would across a kill', async () => {
  const seen = [];
  const upgrade = followedBy(async ({ changeData }) => {
    let carried = 'unset';
    await changeData(() => (carried = 'set'));
    await changeData(() => seen.push(carried));
  });
  await migrate(await oldClinic(), upgrade);
  expect(seen).toEqual(['unset']);
});

// SQLite is never half upgraded, and has only one server.
(process.env.TEST_DATABASE_URL ? describe : describe.skip)('on MySQL', () => {
  test('servers that start together upgrade once', async () => {
    const settings = await oldClinic();
    await Promise.all([1, 2, 3].map(() => migrate(settings, followedBy(everyOperation))));
    expect(await contentsOf(settings)).toEqual(uninterrupted);
  });

  test('no backup is made of a half-upgraded database', async () => {
    const settings = await newStorage();
    const migrations = await loadMigrations();
    const last = migrations.pop();
    const up = async schema => {
      await last.up(schema);
      await schema.changeData(fail);
    };
    await expect(
      migrate(settings, { migrations: [...migrations, { ...last, up }] }),
    ).rejects.toThrow('Failed half-way');
    fs.writeFileSync(path.join(settings.dataDir, 'secret.key'), Buffer.alloc(32));
    const file = path.join(settings.dataDir, 'backup.tar');
    await expect(backUp(settings, file)).rejects.toThrow('interrupted. Run `afib-doctor serve`');
    expect(fs.existsSync(file)).toBe(false);
  });

  test('no older backup is restored into one', async () => {
    const settings = await newStorage();
    const upgrade = followedBy(async schema => {
      await schema.changeColumn('patients', 'name', string(1));
      await schema.changeData(fail);
    });
    await expect(migrate(settings, upgrade)).rejects.toThrow('Failed half-way');
    await expect(restore(settings, FIRST_BACKUP, upgrade)).rejects.toThrow('an older release');
  });
});
