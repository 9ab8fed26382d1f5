const withMember = async world => ({ memberIds: [(await world.member()).user.id] });

const sharingPatient = async world => ({
  text: 'Could you call him today?',
  patientId: (await world.patient()).id,
});

export const makers = {
  conversation: async world => world.owner.post('/conversations', await withMember(world)),
  chatMessage: async world =>
    world.owner.post(
      `/conversations/${(await world.conversation()).id}/messages`,
      await sharingPatient(world),
    ),
};

const ofConversation = async world => ({ params: await world.conversation() });

export default {
  'GET /conversations': () => ({}),
  'POST /conversations': async world => ({
    body: { ...(await withMember(world)), title: 'Night shift' },
    foreign: async other => [await withMember(other)],
  }),
  'GET /conversations/{id}': ofConversation,
  'GET /conversations/{id}/messages': ofConversation,
  'POST /conversations/{id}/messages': async world => ({
    ...(await ofConversation(world)),
    body: await sharingPatient(world),
    foreign: async other => [await sharingPatient(other)],
  }),
  'POST /conversations/{id}/read': async world => ({
    ...(await ofConversation(world)),
    body: { seq: 1 },
  }),
};
