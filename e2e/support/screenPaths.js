// The URL of every screen of a studio, read from the app's source so that none is forgotten.
import fs from 'node:fs';

const SCREENS = new URL('../../mobile/src/screens/', import.meta.url);

// Where the demo has an example of each URL parameter.
const EXAMPLES = {
  threadId: { list: '/consultations' },
  patientId: { list: '/consultations', field: 'patientId' },
  templateId: { list: '/templates' },
  recordId: { list: '/patients/:patientId/records', suits: ({ origin }) => !origin },
  broadcastId: { list: '/broadcasts' },
  assignmentId: { list: '/assignments' },
  concernId: { list: '/concerns' },
  planId: { list: '/plans' },
  conversationId: { list: '/conversations' },
};

const FILE_SECTIONS = ['timeline', 'followUps', 'bp', 'spo2', 'consultations'];

const patterns = () =>
  fs
    .readdirSync(SCREENS, { recursive: true })
    .filter(file => file.endsWith('index.js'))
    .flatMap(file => [
      ...fs.readFileSync(new URL(file, SCREENS), 'utf8').matchAll(/path: '([^']+)'/g),
    ])
    .map(([, pattern]) => pattern)
    .concat(FILE_SECTIONS.map(section => `patients/:patientId?section=${section}`));

export const SCREEN_PATTERNS = patterns().sort();

const fill = (pattern, ids) =>
  pattern.replace(/:(\w+)/g, (_, name) => {
    if (!ids[name]) throw new Error(`The demo has no example of :${name}, for ${pattern}.`);
    return ids[name];
  });

/** Returns the function from a pattern to a path that `member`, an API client, can open. */
export async function pathFiller(member) {
  const ids = {};
  for (const [name, { list, field = 'id', suits = Boolean }] of Object.entries(EXAMPLES)) {
    const { items } = await member.get(fill(list, ids));
    ids[name] = items.find(suits)?.[field];
  }
  return pattern => fill(pattern, ids);
}
