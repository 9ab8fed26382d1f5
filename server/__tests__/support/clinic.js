// Fictional members and patients, made through the API as real ones are.
import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';

export const TIME_ZONE = 'Asia/Shanghai';

export const newEmail = () => `${randomUUID()}@clinic.example`;

/** An API client that also carries its `user`. */
export async function signIn(server, { email = newEmail(), ...profile } = {}) {
  await server.client().post('/auth/code', { email });
  const client = server.client(
    await server.client().post('/auth/verify', { email, code: server.codeFor(email) }),
  );
  client.user = await client.patch('/me', {
    displayName: 'Dr Lin',
    title: 'Cardiologist',
    ...profile,
  });
  return client;
}

export async function createClinic(server, { timeZone = TIME_ZONE, name = 'Heart Team' } = {}) {
  const owner = await signIn(server);
  const studio = await owner.post('/studios', { name, timeZone });

  const addPatient = fields =>
    owner.post('/patients', {
      name: 'Zhang Wei',
      sex: 'M',
      birthDate: '1950-03-05',
      phone: '13800001234',
      ...fields,
    });

  return {
    owner,
    studio,
    addPatient,

    today: () => DateTime.fromMillis(server.runtime.clock(), { zone: timeZone }).toISODate(),

    async addMember(profile) {
      const member = await signIn(server, { displayName: 'Nurse Wu', title: 'Nurse', ...profile });
      await member.post('/studios/join', { inviteCode: (await owner.get('/studio')).inviteCode });
      return member;
    },

    /** The patient's file, with `app`, the client of their companion app. */
    async addLinkedPatient(fields) {
      const patient = await addPatient(fields);
      const { inviteCode, birthDate } = patient;
      return {
        ...patient,
        app: server.client(
          await server.client().post('/companion/link', { inviteCode, birthDate }),
        ),
      };
    },
  };
}
