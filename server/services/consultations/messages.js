// Reading a thread's messages, as staff and as the patient.
import pick from 'lodash/pick.js';

const NEWEST_FIRST = { orderBy: ['seq'], descending: true };

/** The only fields of a message that a patient is ever sent. */
export const forPatient = message =>
  pick(message, [
    'id',
    'threadId',
    'seq',
    'senderId',
    'senderKind',
    'senderName',
    'senderTitle',
    'text',
    'imageUrl',
    'broadcastId',
    'sentAt',
  ]);

export const getMessage = (scope, id) => scope.messages.get(id);

export const getOwnMessage = async (scope, id) => forPatient(await getMessage(scope, id));

export async function listMessages(scope, threadId, { events, ...page }) {
  await scope.consultations.requireAll([threadId]);
  return scope.messages.page(
    { match: { threadId }, where: [!events && "kind <> 'event'"], ...NEWEST_FIRST },
    page,
  );
}

export async function listOwnMessages(scope, page) {
  const thread = await scope.consultations.findOne({});
  return scope.messages.page(
    {
      match: { threadId: thread?.id ?? [], internal: false },
      ...NEWEST_FIRST,
      present: forPatient,
    },
    page,
  );
}
