import map from 'lodash/map.js';
import { MAX_SHIFTS } from '../../../rules/schemas/duty.js';
import { createClinic } from '../support/clinic.js';
import { ALL_WEEK, createWard } from '../support/escalation.js';
import { codeOf, refusalOf, tallyOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

// A Monday.
const MORNING = '2030-03-04T09:00:00+08:00';

const server = serverForThisFile();
beforeEach(() => server.setTime(MORNING));

async function onDutyFor(member) {
  const { onDuty, members } = await member.get('/duty');
  return members.find(({ id }) => id === onDuty.userId).displayName;
}

const goAway = (member, cover, until = '2030-03-06') =>
  member.post('/duty/away', { until, coverId: cover.user.id });

const remove = (owner, member) => owner.delete(`/studio/members/${member.user.id}`);

describe('the roster', () => {
  test('runs on the studio’s clock, past midnight, with changes first and the owner last', async () => {
    const { owner, addMember } = await createClinic(server);
    const [nurse, doctor] = [await addMember(), await addMember({ displayName: 'Dr He' })];
    await owner.post('/duty/periods', { userId: nurse.user.id, days: [1], from: '5pm', to: '8点' });
    await owner.post('/duty/changes', {
      userId: doctor.user.id,
      fromDate: '2030-03-04',
      from: '23:00',
      toDate: '2030-03-05',
      to: '02:00',
    });
    for (const [time, name] of [
      ['04T16:59', 'Dr Lin'],
      ['04T17:00', 'Nurse Wu'],
      ['04T23:00', 'Dr He'],
      ['05T02:00', 'Nurse Wu'],
      ['05T08:00', 'Dr Lin'],
    ]) {
      server.setTime(`2030-03-${time}:00+08:00`);
      expect([time, await onDutyFor(nurse)]).toEqual([time, name]);
    }
    expect((await nurse.get('/duty')).changes).toEqual([]);
    await owner.patch('/studio', { timeZone: 'Europe/London' });
    expect(await onDutyFor(nurse)).toBe('Dr He');
  });

  test('refuses a change that is over, or ends before it starts', async () => {
    const { owner } = await createClinic(server);
    const today = { userId: owner.user.id, fromDate: '2030-03-04', toDate: '2030-03-04' };
    const change = (from, to) => refusalOf(owner.post('/duty/changes', { ...today, from, to }));
    expect(await change('07:00', '08:00')).toMatchObject({ code: 'already_over' });
    expect((await change('17:00', '10:00')).fields).toEqual({
      toDate: 'The end must come after the start',
    });
  });

  test('takes one of two edits of the same period, in its place', async () => {
    const { owner, doctor } = await createWard(server);
    const [{ id: replaces }] = (await owner.get('/duty')).periods;
    const last = await owner.post('/duty/periods', { ...ALL_WEEK, userId: owner.user.id });
    const edit = () =>
      owner.post('/duty/periods', { ...ALL_WEEK, userId: doctor.user.id, replaces });
    expect(await tallyOf(2, edit)).toEqual({ ok: 1, shift_changed: 1 });
    expect((await owner.get('/duty')).periods).toMatchObject([
      { userId: doctor.user.id, originalId: replaces },
      last,
    ]);
  });

  test('has a limit', async () => {
    const { owner } = await createClinic(server);
    const add = () => owner.post('/duty/periods', { ...ALL_WEEK, userId: owner.user.id });
    expect(await tallyOf(MAX_SHIFTS + 1, add)).toEqual({ ok: MAX_SHIFTS, too_many_shifts: 1 });
  });

  test('forgets a removed member, even one who joins again', async () => {
    const { owner, nurse, doctor } = await createWard(server);
    await goAway(nurse, doctor);
    await remove(owner, nurse);
    const { inviteCode } = await owner.get('/studio');
    const { members } = await nurse.post('/studios/join', { inviteCode });
    expect(map(members, 'away')).toEqual([null, null, null]);
    expect(await onDutyFor(nurse)).toBe('Dr Lin');
  });
});

describe('going away', () => {
  test('hands over claims and duty in one step, once, and lets taken concerns escalate', async () => {
    const ward = await createWard(server);
    const { owner, nurse, doctor, patient } = ward;
    const { threadId } = await patient.app.post('/companion/messages', { text: 'A question.' });
    const concerns = [await ward.raise(), await ward.raise(await ward.addLinkedPatient())];
    const kept = await ward.raise(await ward.addLinkedPatient());
    await nurse.post(`/consultations/${threadId}/claim`, {});
    await nurse.post('/concerns/take', { ids: [concerns[1].id] });
    await owner.post('/concerns/take', { ids: [kept.id] });
    await doctor.post(`/consultations/${threadId}/read`, { seq: 99 });

    expect(await tallyOf(2, () => goAway(nurse, doctor))).toEqual({ ok: 2 });
    expect(await onDutyFor(owner)).toBe('Dr He');
    expect(await owner.get(`/consultations/${threadId}`)).toMatchObject({
      claimedBy: doctor.user.id,
      unread: { [doctor.user.id]: { count: 1 } },
      // The message, the claim and one handover.
      lastSeq: 3,
    });
    for (const concern of concerns) {
      expect(await ward.read(concern)).toMatchObject({ takenBy: null, nextStep: { kind: 'duty' } });
    }
    expect(await ward.read(kept)).toMatchObject({ takenBy: owner.user.id, nextStep: null });
    expect((await owner.get('/studio')).members[1].away).toEqual({
      until: '2030-03-06',
      coverId: doctor.user.id,
    });

    await nurse.delete('/duty/away');
    expect(await onDutyFor(owner)).toBe('Nurse Wu');
    expect((await owner.get(`/consultations/${threadId}`)).claimedBy).toBe(doctor.user.id);
  });

  test('lasts to the end of its last day', async () => {
    const { owner, nurse, doctor } = await createWard(server);
    await goAway(nurse, doctor);
    server.setTime('2030-03-06T23:59:00+08:00');
    expect(await onDutyFor(owner)).toBe('Dr He');
    server.setTime('2030-03-07T00:00:00+08:00');
    expect(await onDutyFor(owner)).toBe('Nurse Wu');
  });

  test('follows a chain of colleagues, also past one who is removed', async () => {
    const { owner, nurse, doctor, addMember } = await createWard(server);
    const third = await addMember({ displayName: 'Dr Ma' });
    await goAway(nurse, doctor);
    await goAway(doctor, third);
    expect(await onDutyFor(owner)).toBe('Dr Ma');
    await remove(owner, doctor);
    expect(await onDutyFor(owner)).toBe('Dr Ma');
    await remove(owner, third);
    expect(await onDutyFor(owner)).toBe('Dr Lin');
  });

  test('never leaves everyone away', async () => {
    const { owner, addMember } = await createClinic(server);
    const nurse = await addMember();
    const swap = index => (index ? goAway(owner, nurse) : goAway(nurse, owner));
    expect(await tallyOf(2, swap)).toEqual({ ok: 1, colleague_away: 1 });

    await nurse.delete('/duty/away');
    await goAway(owner, nurse);
    expect(await onDutyFor(owner)).toBe('Nurse Wu');
    await remove(owner, nurse);
    expect((await owner.get('/duty')).members).toMatchObject([{ away: null }]);
  });

  test('is refused without a colleague or a day to come, as is a handover to someone away', async () => {
    const { owner, nurse, doctor, patient } = await createWard(server);
    expect(await codeOf(goAway(nurse, nurse))).toBe('cover_is_self');
    expect(await codeOf(goAway(nurse, doctor, '2030-03-03'))).toBe('already_over');
    await goAway(nurse, doctor, '2030-03-04');
    const { threadId } = await patient.app.post('/companion/messages', { text: 'A question.' });
    const handover = owner.post(`/consultations/${threadId}/handover`, { toUserId: nurse.user.id });
    expect(await refusalOf(handover)).toMatchObject({
      status: 409,
      message: 'Nurse Wu is away until 2030-03-04. Choose someone else.',
    });
  });
});
