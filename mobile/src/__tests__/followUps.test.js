// Follow-ups where the phone differs from the browser: alerts and the dialler.
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { appForThisFile, fill, tap } from '../../jest/wholeApp';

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
  await screen.findByText('Urgent · Needs attention');
  await tap('Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:13800001234');
  await screen.findByText('Called by Dr Lin');
  await fill(/^Action/, 'Coming in today.');
  await tap('Mark reviewed');

  await waitFor(async () =>
    expect(await owner('GET', `/assignments/${id}`)).toMatchObject({
      needsReview: false,
      events: [{ kind: 'reviewed', note: 'Coming in today.' }, { kind: 'called' }],
    }),
  );
});
