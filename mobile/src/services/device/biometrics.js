// The phone's own check of its owner: face or fingerprint, falling back to the passcode.
import Biometrics from 'react-native-biometrics';

const sensor = new Biometrics({ allowDeviceCredentials: true });

export const canLockApp = true;

/** Resolves with `passed`, `refused`, or `unavailable` where the phone has nothing to check with. */
export async function checkDeviceOwner(promptTexts) {
  try {
    if (!(await sensor.isSensorAvailable()).available) return 'unavailable';
    return (await sensor.simplePrompt(promptTexts)).success ? 'passed' : 'refused';
  } catch {
    // Too many wrong tries, or a prompt that the system took down.
    return 'refused';
  }
}
