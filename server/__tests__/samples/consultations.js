export const makers = {
  message: async world =>
    (await world.patient()).app.post('/companion/messages', { text: 'My heart is racing.' }),
};

const inThread = (body, foreign) => async world => ({
  params: { id: (await world.message()).threadId },
  body: await body?.(world),
  foreign,
});
const seen = async world => ({ lastSeenMessageId: (await world.message()).id });
const staffImage = async world => ({ imageUrl: (await world.image()).url });
const ownImage = async world => ({ imageUrl: (await world.patientImage()).url });
const aboutNotice = async world => ({ broadcastId: (await world.broadcast()).id });

export default {
  'GET /consultations': () => ({}),
  'GET /consultations/counts': () => ({}),
  'GET /consultations/{id}': inThread(),
  'GET /consultations/{id}/messages': inThread(),
  'POST /consultations/{id}/replies': inThread(
    async world => ({ text: 'Please rest.', ...(await seen(world)), ...(await staffImage(world)) }),
    async other => [await seen(other), await staffImage(other)],
  ),
  'POST /consultations/{id}/notes': inThread(() => ({ text: 'Call tomorrow.' })),
  'POST /consultations/{id}/claim': inThread(({ owner }) => ({ takeOverFrom: owner.user.id })),
  'POST /consultations/{id}/close': inThread(seen, async other => [await seen(other)]),
  'POST /consultations/{id}/read': inThread(() => ({ seq: 1 })),
  'GET /companion/messages': () => ({}),
  'POST /companion/messages': async world => ({
    body: { text: 'My ECG.', ...(await ownImage(world)), ...(await aboutNotice(world)) },
    foreign: async other => [await ownImage(other), await aboutNotice(other)],
  }),
};
