// Follow-ups where the phone differs from the browser: alerts, the dialler and the share sheet.
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import Share from 'react-native-share';
import { appForThisFile, fill, tap } from '../../jest/wholeApp';
import { saveFile } from '../services/fileSaving';

// Reading a blob is the phone's own work. Android leaves the charset in the result.
jest.mock('../services/dataUri', () => ({
  readDataUri: async ({ type }) => `data:${type};base64,77u/`,
}));

const app = appForThisFile();
const [[onNotificationEvent]] = notifee.onForegroundEvent.mock.calls;

test('an alert opens the worrying form, from which the patient is called and it is reviewed', async () => {
  const { owner, patient, file } = await app.signIn();
  const template = await owner('POST', '/templates/starter', { name: 'inr', language: 'en' });
  await owner('POST', '/assignments', {
    templateId: template.id,
    audience: { type: 'all' },
    dueDate: '2199-01-01',
  });
  const [{ id }] = (await patient('GET', '/companion/assignments')).items;
  await patient('POST', `/companion/assignments/${id}/submit`, {
    answers: { inr: 5.1, bleeding: false },
  });
  Linking.openURL.mockResolvedValue();

  const notification = { data: { patientId: file.id, assignmentId: id } };
  await act(() => onNotificationEvent({ type: EventType.PRESS, detail: { notification } }));
  await screen.findByText('Needs attention');
  await tap('Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:13800001234');
  await screen.findByText('Called by Dr Lin');
  await fill(/What was done/, 'Coming in today.');
  await tap('Mark reviewed');

  await waitFor(async () =>
    expect(await owner('GET', `/assignments/${id}`)).toMatchObject({
      needsReview: false,
      events: [{ kind: 'reviewed', note: 'Coming in today.' }, { kind: 'called' }],
    }),
  );
});

test('an export goes to the share sheet as a named file of a plain type', async () => {
  await saveFile('随访 2030-03-01.csv', { type: 'text/csv; charset=utf-8' });
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'data:text/csv;base64,77u/', filename: '随访 2030-03-01.csv' }),
  );
});
