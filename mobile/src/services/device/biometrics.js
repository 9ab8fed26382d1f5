// The phone's own check of its owner: face or fingerprint, falling back to the passcode.
import { NativeModules, Platform } from 'react-native';
import Biometrics from 'react-native-biometrics';

const LAST_ANDROID_WITHOUT_FALLBACK = 29;

const sensor = new Biometrics({ allowDeviceCredentials: true });

const outcomeOf = isOwner => (isOwner ? 'passed' : 'refused');

async function askSensor(promptTexts) {
  try {
    if (!(await sensor.isSensorAvailable()).available) return 'unavailable';
    return outcomeOf((await sensor.simplePrompt(promptTexts)).success);
  } catch {
    // Too many wrong tries, or a prompt that the system took down.
    return 'refused';
  }
}

/** The library asks for no passcode on Android 10 and older, so the app's own module does. */
async function askSensorThenPasscode(promptTexts) {
  const { DeviceCredential } = NativeModules;
  if (!(await DeviceCredential.isSet())) return 'unavailable';
  const cancelButtonText = promptTexts.fallbackPromptMessage;
  if ((await askSensor({ ...promptTexts, cancelButtonText })) === 'passed') return 'passed';
  return outcomeOf(await DeviceCredential.confirm(promptTexts.promptMessage));
}

/** Resolves with `passed`, `refused`, or `unavailable` where the phone has nothing to check with. */
export const checkDeviceOwner = promptTexts =>
  Platform.OS === 'android' && Platform.Version <= LAST_ANDROID_WITHOUT_FALLBACK
    ? askSensorThenPasscode(promptTexts).catch(() => 'refused')
    : askSensor(promptTexts);

/** The check when the lock is turned on. Only a browser has to make a `credentialId` then. */
export const enrolDeviceOwner = async promptTexts => ({
  outcome: await checkDeviceOwner(promptTexts),
});
