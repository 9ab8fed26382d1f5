// The operator's commands on studios. They work whether or not a server is running.
import { requestCodeSchema } from '../../rules/schemas/accounts.js';
import { requireDataFolder } from '../config/dataFolder.js';
import { SetupError } from '../config/settings.js';
import { createRuntime } from '../runtime.js';
import { isAllowedEmail } from '../services/accounts/emailDomains.js';
import { listStudios, nameOwner } from '../services/accounts/ownership.js';

async function withAccounts(settings, work) {
  requireDataFolder(settings);
  const runtime = await createRuntime(settings, { isBesideServer: true });
  try {
    await work(runtime.openScope());
  } finally {
    await runtime.close();
  }
}

// Quoted, so that a name cannot send control characters to the terminal.
const nameOf = studio => JSON.stringify(studio.name).replace(/\p{Cc}/gu, '');

export const printStudios = settings =>
  withAccounts(settings, async accounts => {
    const studios = await listStudios(accounts);
    if (studios.length === 0) console.log('There is no studio yet.');
    for (const studio of studios) {
      const { id, owner, members } = studio;
      console.log(`${id}  ${nameOf(studio)}  owner: ${owner}  members: ${members}`);
    }
  });

async function findUser(accounts, typedEmail) {
  const email = requestCodeSchema.safeParse({ email: typedEmail }).data?.email;
  if (!email) throw new SetupError(`${typedEmail} is not an e-mail address.`);
  if (!isAllowedEmail(accounts, email)) {
    throw new SetupError(`${email} is outside EMAIL_DOMAINS, and so could not sign in.`);
  }
  const user = await accounts.unscoped.users.findOne({ email });
  if (!user) throw new SetupError(`Nobody has signed in as ${email}. Have them sign in first.`);
  return user;
}

async function findStudio(accounts, user, id = user.studioId) {
  const help = '`afib-doctor studios` lists the ids';
  if (!id) throw new SetupError(`${user.email} is in no studio. Add --studio ID; ${help}.`);
  const studio = await accounts.unscoped.studios.findOne({ id });
  if (!studio) throw new SetupError(`No studio has the id ${id}; ${help}.`);
  if (user.studioId && user.studioId !== studio.id) {
    throw new SetupError(`${user.email} is in another studio, whose owner must remove them first.`);
  }
  return studio;
}

export const changeOwner = (settings, email, options) =>
  withAccounts(settings, async accounts => {
    const user = await findUser(accounts, email);
    const studio = await findStudio(accounts, user, options.studio);
    await nameOwner(accounts.runtime.openScope({ studio }), user.id);
    console.log(`${user.email} now owns ${nameOf(studio)}.`);
  });
