import { Linking } from 'react-native';

export const canOpenSystemSettings = true;

export const openSystemSettings = () => Linking.openSettings();
