// The device's own check of its owner (Windows Hello, Touch ID, a screen lock), through WebAuthn.
// It works offline and proves nothing to the server, so no signature is checked.
const ES256 = -7;
const RS256 = -257;
const FLAGS_BYTE = 32;
const USER_VERIFIED = 0b100;

const randomBytes = () => crypto.getRandomValues(new Uint8Array(32));

// Plain http has no WebAuthn at all.
const hasAuthenticator = async () =>
  Boolean(await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable());

// A SecurityError means that the page's address is an IP address, which WebAuthn refuses.
const outcomeOf = ({ name }) => (name === 'SecurityError' ? 'unavailable' : 'refused');

let prompt;

/** A browser refuses a second prompt while one is waiting. */
function replacePrompt() {
  prompt?.abort();
  prompt = new AbortController();
  return prompt.signal;
}

export async function enrolDeviceOwner({ appName }) {
  if (!(await hasAuthenticator())) return { outcome: 'unavailable' };
  const publicKey = {
    challenge: randomBytes(),
    rp: { name: appName },
    user: { id: randomBytes(), name: appName, displayName: appName },
    pubKeyCredParams: [ES256, RS256].map(alg => ({ type: 'public-key', alg })),
    authenticatorSelection: {
      authenticatorAttachment: 'platform',
      residentKey: 'discouraged',
      userVerification: 'required',
    },
  };
  return navigator.credentials.create({ publicKey, signal: replacePrompt() }).then(
    ({ rawId }) => ({ outcome: 'passed', credentialId: [...new Uint8Array(rawId)] }),
    error => ({ outcome: outcomeOf(error) }),
  );
}

/** Only the credential made when the lock was turned on counts: anyone could make a new one. */
export async function checkDeviceOwner(_promptTexts, credentialId) {
  if (!credentialId || !(await hasAuthenticator())) return 'unavailable';
  const publicKey = {
    challenge: randomBytes(),
    allowCredentials: [
      { type: 'public-key', id: Uint8Array.from(credentialId), transports: ['internal'] },
    ],
    userVerification: 'required',
  };
  return navigator.credentials.get({ publicKey, signal: replacePrompt() }).then(({ response }) => {
    const flags = new Uint8Array(response.authenticatorData)[FLAGS_BYTE];
    // eslint-disable-next-line no-bitwise
    return flags & USER_VERIFIED ? 'passed' : 'refused';
  }, outcomeOf);
}
