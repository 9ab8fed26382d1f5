// An incoming message redraws its own rows and no others.
import { act, screen, waitFor } from '@testing-library/react-native';
import { emitFromServer } from '../../jest/inProcessRealtime';
import { appForThisFile, tap } from '../../jest/wholeApp';
import { queryClient } from '../api/queryClient';
import * as bubbles from '../components/chat/ChatBubble';
import * as inboxRows from '../components/chat/ConversationRow';

const app = appForThisFile();
const rowDraws = jest.spyOn(inboxRows, 'ConversationRow');
const bubbleDraws = jest.spyOn(bubbles, 'ChatBubble');

const drawn = (draws, name) => [...new Set(draws.mock.calls.map(([props]) => name(props)))];

async function restAfter(text) {
  await screen.findAllByText(text);
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}

test('in the inbox and in the thread', async () => {
  const { owner, patient } = await app.signIn();

  async function hear(sender, text) {
    const { threadId } = await sender('POST', '/companion/messages', { text });
    const [message] = (await owner('GET', `/consultations/${threadId}/messages`)).items;
    const consultation = await owner('GET', `/consultations/${threadId}`);
    [rowDraws, bubbleDraws].forEach(draws => draws.mockClear());
    act(() => {
      emitFromServer('message:new', message);
      emitFromServer('consultation:update', consultation);
    });
    await restAfter(text);
    return threadId;
  }

  const threadId = await hear(patient, 'My pulse is 90.');
  await owner('POST', `/consultations/${threadId}/replies`, { text: 'Please rest.' });
  for (const name of ['Li Na', 'Wang Fang']) {
    const details = { name, sex: 'F', birthDate: '1950-01-01', phone: '13900005678' };
    const file = await owner('POST', '/patients', details);
    await hear(app.server.clientOf(await owner('POST', '/companion/link', file)), `I am ${name}.`);
  }

  // This moves the thread from the bottom of the inbox to its top.
  await hear(patient, 'Now I have chest pain.');
  expect(screen.getAllByText(/^(Zhang Wei|Li Na|Wang Fang)$/)).toHaveLength(3);
  expect(drawn(rowDraws, row => row.name)).toEqual(['Zhang Wei']);

  await tap(/Zhang Wei/);
  await restAfter('Please rest.');
  await hear(patient, 'It has stopped.');
  expect(drawn(bubbleDraws, bubble => bubble.message.text)).toEqual(['It has stopped.']);
  expect(drawn(rowDraws, row => row.name)).toEqual(['Zhang Wei']);
});
