// A studio with a nurse on duty, on a server that has a mail server and a gateway.
import { WEEKDAYS } from '../../../rules/workingHours.js';
import { createClinic } from './clinic.js';
import { startGateway, startMailServer } from './receivers.js';
import { startTestServer } from './testServer.js';

export const PUBLIC_URL = 'https://af.clinic.example';

export const ALL_WEEK = { days: WEEKDAYS, from: '00:00', to: '00:00' };

/** Sign-in codes stay out of the mail, so that it holds only alerts. */
export async function startAlertingServer(settings, options) {
  const codes = new Map();
  const deliverCode = ({ email, code }) => codes.set(email, code);
  const server = await startTestServer({ settings, deliverCode, ...options });
  return Object.assign(server, { codeFor: email => codes.get(email) });
}

/** One `server`, with its `mail` server and `gateway`, for a test file. */
export function alertingForThisFile() {
  const [server, mail, gateway] = [{}, {}, {}];
  beforeAll(async () => {
    Object.assign(mail, await startMailServer());
    Object.assign(gateway, await startGateway());
    const settings = { smtpUrl: mail.url, pushUrl: gateway.url, publicUrl: PUBLIC_URL };
    Object.setPrototypeOf(server, await startAlertingServer(settings));
  });
  afterAll(async () => {
    await server.close();
    await Promise.all([mail.close(), gateway.close()]);
  });
  return { server, mail, gateway };
}

/** Runs the jobs, and waits for the attempts that they start. */
export async function settle(server) {
  await server.runJobs();
  await server.runtime.deferred.runWaiting();
  await server.runtime.attempts.whenDone();
}

export function passMinutes(server, minutes) {
  server.passTime({ minutes });
  return settle(server);
}

export async function createWard(server) {
  const clinic = await createClinic(server);
  const nurse = await clinic.addMember();
  const doctor = await clinic.addMember({ displayName: 'Dr He', title: 'Registrar' });
  const patient = await clinic.addLinkedPatient();
  await clinic.owner.post('/duty/periods', { ...ALL_WEEK, userId: nurse.user.id });
  return {
    ...clinic,
    nurse,
    doctor,
    patient,
    team: [clinic.owner, nurse, doctor],
    /** Uploads an urgent reading, and gives its concern. */
    async raise({ id, app } = patient) {
      const reading = { kind: 'bp', systolic: 220, diastolic: 130 };
      const { id: sourceId } = await app.post('/companion/readings', reading);
      const concerns = await clinic.owner.getAll(`/concerns?patientId=${id}`);
      return concerns.find(concern => concern.sourceId === sourceId);
    },
    read: ({ id }) => clinic.owner.get(`/concerns/${id}`),
  };
}
