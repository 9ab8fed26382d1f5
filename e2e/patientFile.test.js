// Patients, their vitals and their tags, through the screens.
import { addDays } from '../rules/calendar.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const chartOf = (phone, name) => phone.page.getByRole('img', { name });

test('check 3: BP 150/95 is saved and flagged, and the chart shows one point', async () => {
  const { owner, addPatient, today } = await createClinic(server);
  const { id } = await addPatient();
  const phone = await phones.of(owner, { path: `patients/${id}?section=bp` });
  await phone.sees('No readings yet');
  await phone.tap('Add reading');
  await phone.fill('Systolic', '150');
  await phone.fill('Diastolic', '９５');
  await phone.tap('Save');

  await phone.sees('Latest', '150/95 mmHg', 'Flagged');
  const marks = chartOf(phone, /Systolic: 1 point, 150 .* Diastolic: 1 point, 95/).getByTestId(
    'chart-point',
  );
  await eventually(async () => expect(await marks.count()).toBe(2));
  expect((await owner.get(`/patients/${id}/readings`)).items).toMatchObject([
    { systolic: 150, diastolic: 95, flagged: true, source: 'staff' },
  ]);

  const earlier = { kind: 'bp', systolic: 120, diastolic: 80, time: '08:00' };
  await owner.post(`/patients/${id}/readings`, { ...earlier, date: addDays(today(), -10) });
  await chartOf(phone, /Systolic: 2 points from 120 to 150/).waitFor();
  await phone.tap('7 days');
  await chartOf(phone, /Systolic: 1 point/).waitFor();
});

test('check 4: diastolic 120 with systolic 110 is blocked, and so is a time in the future', async () => {
  const { owner, addPatient, today } = await createClinic(server);
  const { id } = await addPatient();
  const readings = async () => (await owner.get(`/patients/${id}/readings`)).items;
  const phone = await phones.of(owner, { path: `patients/${id}?section=bp` });
  await phone.tap('Add reading');
  await phone.fill('Systolic', '110');
  await phone.fill('Diastolic', '120');
  await phone.tap('Save');
  await phone.sees('Diastolic must be lower than systolic');

  await phone.fill('Diastolic', '70');
  await phone.tap('Measured just now');
  await phone.fill('Date', addDays(today(), 1));
  await phone.tap('Save');
  await phone.sees('This cannot be in the future.');
  expect(await readings()).toEqual([]);

  await phone.tap('Measured just now');
  await phone.tap('Save');
  await phone.sees('110/70 mmHg');
  expect(await readings()).toMatchObject([{ flagged: false }]);
});

test('check 12: deleting "Post-ablation" after a confirmation takes it off both patients', async () => {
  const { owner, addPatient } = await createClinic(server);
  const tagIds = [(await owner.post('/tags', { name: 'Post-ablation' })).id];
  const diagnosisIds = [(await owner.post('/diagnoses', { label: 'Gout' })).id];
  await addPatient({ name: 'Li Na', tagIds, diagnosisIds });
  await addPatient({ name: 'Wang Fang', tagIds });
  await addPatient({ name: 'Zhao Min' });
  const phone = await phones.of(owner, { path: 'patients' });
  await phone.tap('Post-ablation');
  await phone.seesNo('Zhao Min');
  await phone.tap('Tags and diagnoses');

  await phone.tap('Delete Post-ablation');
  await phone.confirm('Cancel');
  expect((await owner.get('/tags')).items).toHaveLength(1);
  await phone.tap('Delete Post-ablation');
  await phone.sees(/^2 patients have it/);
  await phone.confirm('Delete');
  await phone.sees(/No tags yet/);
  await phone.tap('Edit Gout');
  await phone.fill('Diagnosis name', 'Gouty arthritis');
  await phone.tap('Save');
  await phone.seesNo('Diagnosis name');
  await phone.tap('Back');

  await phone.sees('Li Na', 'Wang Fang', 'Zhao Min', 'Gouty arthritis');
  expect(await phone.text('Post-ablation').count()).toBe(0);
  expect((await owner.get('/patients')).items.flatMap(patient => patient.tagIds)).toEqual([]);
});

test('a tag is created, renamed and recoloured, and a diagnosis removed', async () => {
  const { owner } = await createClinic(server);
  await owner.post('/diagnoses', { label: 'Gout' });
  const phone = await phones.of(owner, { path: 'tags' });
  await phone.tap('New tag');
  await phone.fill('Tag name', 'Warfarn');
  await phone.tap('Create tag');
  await phone.tap('Edit Warfarn', phone.page);
  await phone.fill('Tag name', 'Warfarin');
  await phone.tap('Blue');
  await phone.tap('Save');
  await phone.tap('Delete Gout', phone.page);
  await phone.sees('No patient has it.');
  await phone.confirm('Delete');

  await phone.sees('Warfarin', /^Diagnoses appear here/);
  expect((await owner.get('/tags')).items).toMatchObject([{ name: 'Warfarin', color: '#1F5FA8' }]);
});

test('a patient gets a new code, is archived, found again, restored and deleted', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const { id } = await addLinkedPatient({ name: '张伟' });
  const phone = await phones.of(owner, { path: 'patients' });
  await phone.fill(/pinyin/, 'zw');
  await phone.tap(/张伟/);

  await phone.tap('Issue a new code');
  await phone.sees(/Their phone is signed out/);
  await phone.confirm('Issue a new code');
  await phone.tap('Copy', phone.page);
  await phone.sees('Copied');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    (await owner.get(`/patients/${id}`)).inviteCode,
  );

  await phone.tap('Archive');
  await phone.confirm('Archive');
  await phone.sees('Archived');
  await phone.tap('Back');
  await phone.sees('No patient matches');
  await phone.tap('Archived (1)');
  await phone.tap(/张伟/);
  await phone.tap('Restore');
  await phone.seesNo('Archived');

  await phone.tap('Delete patient');
  await phone.fill(/to confirm/, '张三');
  await phone.tap('Delete for good');
  await phone.sees(/name exactly/);
  await phone.fill(/to confirm/, '张伟');
  await phone.tap('Delete for good');
  await phone.sees('0 patients', 'No patient matches');
});

test.each([
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
  ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
])('a birth date re-saved on a phone in %s stays the same', async (timezoneId, timeZone) => {
  const { owner, addPatient } = await createClinic(server, { timeZone });
  const { id } = await addPatient({ birthDate: '1950-01-01' });
  const phone = await phones.of(owner, { path: `patients/${id}`, timezoneId });
  await phone.tap('Edit patient');
  expect(await phone.field('Birth date').inputValue()).toBe('1950-01-01');
  await phone.fill('Birth date', '1950/1/1');
  await phone.fill('CHA₂DS₂-VASc', '0');
  await phone.tap('Save');

  await phone.sees('1 Jan 1950', '0');
  await eventually(async () =>
    expect(await owner.get(`/patients/${id}`)).toMatchObject({
      birthDate: '1950-01-01',
      chadsVasc: 0,
    }),
  );
});
