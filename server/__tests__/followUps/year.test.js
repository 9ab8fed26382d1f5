// A year in a zone with daylight saving, with answers, misses, skips and downtime left to chance.
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { addDays } from '../../../rules/calendar.js';
import { clinicWithForm, only } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const zone = 'America/New_York';
const START = DateTime.fromISO('2030-01-01T10:00', { zone });
const RECURRENCES = [1, 7, 14, 30];
const ACTS = ['answer', 'answer', 'answerLate', 'skip', 'miss', 'miss'];

const turns = fc.sample(
  fc.record({
    days: fc.integer({ min: 1, max: 9 }),
    hour: fc.constantFrom(0, 1, 2, 3, 12, 23),
    minute: fc.constantFrom(0, 30, 58, 59),
    downDays: fc.oneof({ arbitrary: fc.constant(0), weight: 12 }, fc.integer({ min: 5, max: 25 })),
    runsJobs: fc.boolean(),
    acts: fc.array(fc.constantFrom(...ACTS), { minLength: 4, maxLength: 4 }),
  }),
  { seed: 48, numRuns: 365, unbiased: true },
);

test('no series drifts, doubles or ends', async () => {
  server.setTime(START.toISO());
  const { owner, addPatient, send, assignmentsOf, worklist } = await clinicWithForm(server, {
    timeZone: zone,
  });
  const patients = [];
  for (const recurrenceDays of RECURRENCES) {
    patients.push({ ...(await addPatient()), recurrenceDays });
    await send(only(patients.at(-1)), { recurrenceDays });
  }
  const submit = form => form && owner.post(`/assignments/${form.id}/submit`, { answers: {} });
  const lastIn = (forms, state) => forms.findLast(form => form.state === state);
  const perform = {
    answer: forms => submit(lastIn(forms, 'pending')),
    answerLate: forms => submit(lastIn(forms, 'overdue')),
    skip: forms => owner.post('/assignments/skip', { ids: [lastIn(forms, 'pending').id] }),
    miss: () => {},
  };

  let now = START;
  let restarts = 0;
  for (const { days, hour, minute, downDays, runsJobs, acts } of turns) {
    if (now.year > START.year) break;
    now = now.plus({ days: days + downDays }).set({ hour, minute });
    if (downDays) await server.pause();
    server.setTime(now.toISO());
    if (downDays) restarts += await server.resume().then(() => 1);
    if (runsJobs) await Promise.all([server.runJobs(), server.runJobs()]);
    const firstUnmissed = now.plus({ minutes: 1 }).toISODate();

    for (const [place, patient] of patients.entries()) {
      const forms = await assignmentsOf(patient);
      expect(forms.map(({ dueDate }) => dueDate)).toEqual(
        forms.map((_, round) => addDays('2030-01-01', round * patient.recurrenceDays)),
      );
      expect(forms.filter(({ state }) => state === 'pending')).toEqual([forms.at(-1)]);
      expect(forms.at(-1).dueDate >= firstUnmissed).toBe(true);
      expect((lastIn(forms, 'overdue')?.dueDate ?? '') < firstUnmissed).toBe(true);
      const isNear = forms.at(-1).opensOn <= now.toISODate();
      if (isNear || acts[place] === 'answerLate') await perform[acts[place]](forms);
    }

    const { overdue, dueSoon, unscheduled } = await worklist();
    const horizon = addDays(now.toISODate(), 7);
    const pending = await owner.getAll('/assignments?state=pending');
    expect(dueSoon.map(({ id }) => id)).toEqual(
      pending.filter(form => form.dueDate <= horizon).map(({ id }) => id),
    );
    expect(new Set(overdue.map(({ patient }) => patient.id)).size).toBe(overdue.length);
    expect(unscheduled).toEqual([]);
  }
  expect(now.year).toBe(START.year + 1);
  expect(restarts).toBeGreaterThan(1);
});
