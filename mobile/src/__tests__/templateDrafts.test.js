import { act, screen, waitFor } from '@testing-library/react-native';
import omit from 'lodash/omit';
import { appForThisFile, tap } from '../../jest/wholeApp';
import { toEditable } from '../hooks/followUps/editableQuestions';
import { store } from '../store';
import { draftSaved } from '../store/drafts';

const app = appForThisFile();

test('a draft stored before rules had levels keeps those of its template', async () => {
  const { owner } = await app.signIn();
  const body = { name: 'inr', language: 'en' };
  const { id, title, version, questions } = await owner('POST', '/templates/starter', body);
  const drafted = questions
    .map(toEditable)
    .map(question => ({
      ...question,
      attention: omit(question.attention, 'level', 'urgentBelow', 'urgentFrom'),
    }));
  drafted[0].attention.above = '3.5';
  const value = { title, version, questions: drafted };
  act(() => void store.dispatch(draftSaved({ key: `template:${id}`, value })));

  await tap(/Patients/);
  await tap(/^Follow/);
  await tap('Templates');
  await tap(/Warfarin INR/);
  await tap('Edit template');
  await screen.findByText('For review: below 2, above 3.5');
  await screen.findByText('Urgent: 4 or more');
  await tap('Save');

  await waitFor(async () =>
    expect((await owner('GET', `/templates/${id}`)).questions[0].attention).toMatchObject({
      above: 3.5,
      level: 'review',
      urgentFrom: 4,
    }),
  );
});
