import { addDays } from '../../../rules/calendar.js';

const periodOf = ({ user }) => ({ userId: user.id, days: [1, 2], from: '17:00', to: '08:00' });

const changeOf = ({ user }, date) => ({
  userId: user.id,
  fromDate: date,
  from: '08:00',
  toDate: addDays(date, 2),
  to: '08:00',
});

export const makers = {
  dutyPeriod: ({ owner }) => owner.post('/duty/periods', periodOf(owner)),
  dutyChange: ({ owner, today }) => owner.post('/duty/changes', changeOf(owner, today())),
};

const foreignMember = field => other => [{ [field]: other.owner.user.id }];

export default {
  'GET /duty': () => ({}),
  'PATCH /duty': () => ({ access: 'owner', body: { escalationMinutes: 5, isEscalationOn: true } }),
  'POST /duty/periods': ({ owner }) => ({
    access: 'owner',
    body: periodOf(owner),
    foreign: foreignMember('userId'),
  }),
  'DELETE /duty/periods/{id}': async world => ({
    access: 'owner',
    params: await world.dutyPeriod(),
  }),
  'POST /duty/changes': ({ owner, today }) => ({
    access: 'owner',
    body: changeOf(owner, today()),
    foreign: foreignMember('userId'),
  }),
  'DELETE /duty/changes/{id}': async world => ({
    access: 'owner',
    params: await world.dutyChange(),
  }),
  'POST /duty/away': async world => {
    const { threadId } = await (
      await world.patient()
    ).app.post('/companion/messages', { text: 'A question.' });
    await world.owner.post(`/consultations/${threadId}/claim`, {});
    return {
      body: { until: addDays(world.today(), 3), coverId: (await world.member()).user.id },
      foreign: foreignMember('coverId'),
    };
  },
  'DELETE /duty/away': () => ({}),
};
