// The steps of a concern, as the real server gives them.
import { render, screen } from '@testing-library/react-native';
import { startRealServer } from '../../jest/realServer';
import { EscalationSteps } from '../components/duty/EscalationSteps';
import { startTranslations } from '../i18n';

let server;
beforeAll(async () => {
  await startTranslations('en', () => {});
  server = await startRealServer();
});
afterAll(() => server.stop());

test('it says who was told and what comes next, until the concern ends', async () => {
  const { owner, patient } = await server.createClinic('lin@clinic.example');
  const upload = systolic =>
    patient('POST', '/companion/readings', { kind: 'bp', systolic, diastolic: 85 });
  const show = async ({ id }) =>
    render(<EscalationSteps concern={await owner('GET', `/concerns/${id}`)} />);
  for (const systolic of [220, 225, 150]) await upload(systolic);
  const [first, repeat, routine] = (await owner('GET', '/concerns')).items;

  await show(first);
  expect(screen.getByText('No device allows notifications: Dr Lin')).toBeTruthy();
  expect(screen.getByText('Next: e-mail to the member on duty')).toBeTruthy();
  expect(screen.getByText('It cannot be sent, as there is no mail server')).toBeTruthy();

  await owner('PATCH', '/duty', { isEscalationOn: false });
  await show(repeat);
  expect(screen.getByText(/^Not repeated/)).toBeTruthy();
  expect(screen.getByText('No e-mail follows: escalation is off.')).toBeTruthy();

  await owner('POST', '/concerns/take', { ids: [first.id] });
  await show(first);
  expect(screen.getByText(/^Escalation has stopped/)).toBeTruthy();

  await owner('POST', `/concerns/${first.id}/resolve`, {});
  await show(first);
  expect(screen.getByText('Alert in the app')).toBeTruthy();
  expect(screen.queryByText(/^(Next|Escalation has)/)).toBeNull();

  await show(routine);
  expect(screen.toJSON()).toBeNull();
});
