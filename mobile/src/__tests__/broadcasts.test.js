// The composer with the phone's own time picker.
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { appForThisFile, fill, tap } from '../../jest/wholeApp';

const app = appForThisFile();

test('a time from the picker schedules a notice on the studio’s clock', async () => {
  const { owner } = await app.signIn();
  await tap(/Patients/);
  await tap('Broadcast');
  await tap('New broadcast');
  await tap('All patients', 'radio');
  await fill('Notice', 'Dear ');
  await tap('Patient’s name');
  await tap('Later', 'radio');
  await tap('Pick a time');
  const { onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
  act(() => onValueChange({}, new Date(2024, 0, 15, 14, 45)));
  await tap('Done');
  await tap('Schedule');
  await screen.findByText('Schedule for 1 patient: Tomorrow 14:45?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Schedule' })[0]);

  await screen.findByText(/1 could receive it/);
  expect((await owner('GET', '/broadcasts')).items).toMatchObject([
    { text: 'Dear {name}', localSendAt: expect.stringMatching(/T14:45$/) },
  ]);
});
