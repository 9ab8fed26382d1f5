// What a patient's file does with the phone's share sheet and clipboard.
import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import Share from 'react-native-share';
import { appForThisFile, tap } from '../../jest/wholeApp';

const app = appForThisFile();

test('a new invite code can be copied and shared', async () => {
  const { owner, file } = await app.signIn();
  const { inviteCode } = await owner('POST', `/patients/${file.id}/invite-code`);
  await tap(/Patients/);
  await tap(/Zhang Wei/);
  await screen.findByText(inviteCode);

  await tap('Copy');
  await tap('Share');

  expect(Clipboard.setString).toHaveBeenCalledWith(inviteCode);
  expect(Share.open.mock.calls[0][0].message).toContain(`Heart Team is ${inviteCode}.`);
});
