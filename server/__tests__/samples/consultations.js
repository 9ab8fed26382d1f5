export const makers = {
  message: async world =>
    (await world.patient()).app.post('/companion/messages', { text: 'My heart is racing.' }),
};

const inThread = (body, foreign) => async world => ({
  params: { id: (await world.message()).threadId },
  body: await body?.(world),
  foreign,
});
const ofPatient = async world => ({ params: { id: (await world.patient()).id } });
const filing = async world => ({ summary: 'Settled.', messageIds: [(await world.message()).id] });
const toOwner = ({ owner }) => ({ toUserId: owner.user.id });
const seen = async world => ({ lastSeenMessageId: (await world.message()).id });
const staffImage = async world => ({ imageUrl: (await world.image()).url });
const ownImage = async world => ({ imageUrl: (await world.patientImage()).url });
const aboutNotice = async world => ({ broadcastId: (await world.broadcast()).id });

export default {
  'PATCH /consultations/{id}': inThread(() => ({ isUrgent: true, needsDoctor: true })),
  'GET /consultations/{id}': inThread(),
  'GET /consultations/{id}/messages': inThread(),
  'POST /consultations/{id}/replies': inThread(
    async world => ({ text: 'Please rest.', ...(await seen(world)), ...(await staffImage(world)) }),
    async other => [await seen(other), await staffImage(other)],
  ),
  'POST /consultations/{id}/notes': inThread(() => ({ text: 'Call tomorrow.' })),
  'POST /consultations/{id}/claim': inThread(({ owner }) => ({ takeOverFrom: owner.user.id })),
  'POST /consultations/{id}/release': inThread(),
  'POST /consultations/{id}/handover': inThread(
    async world => ({ toUserId: (await world.member()).user.id, note: 'Please call her.' }),
    other => [toOwner(other)],
  ),
  'POST /consultations/{id}/close': inThread(
    async world => ({ ...(await seen(world)), record: await filing(world) }),
    async other => [await seen(other), { record: await filing(other) }],
  ),
  'POST /consultations/{id}/records': inThread(filing, async other => [await filing(other)]),
  'POST /consultations/{id}/presence': inThread(() => ({ status: 'typing' })),
  'POST /messages/{id}/withdraw': async world => {
    const replies = `/consultations/${(await world.message()).threadId}/replies`;
    return { params: { id: (await world.owner.post(replies, { text: 'Oops.' })).id } };
  },
  'POST /patients/{id}/consultation': ofPatient,
  'GET /patients/{id}/consultation-context': ofPatient,
  'GET /patients/{id}/episodes': ofPatient,
  'POST /companion/messages/read': () => ({ body: { seq: 1 } }),
  'POST /consultations/{id}/read': inThread(() => ({ seq: 1 })),
  'GET /companion/messages': () => ({}),
  'POST /companion/messages': async world => ({
    body: { text: 'My ECG.', ...(await ownImage(world)), ...(await aboutNotice(world)) },
    foreign: async other => [await ownImage(other), await aboutNotice(other)],
  }),
};
