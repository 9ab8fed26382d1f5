import { BackHandler } from 'react-native';

/** Takes Android's back button from earlier listeners. Returns the function that gives it back. */
export function takeBackButton(onBack) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
