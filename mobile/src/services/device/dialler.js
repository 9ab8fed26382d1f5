import { Linking } from 'react-native';

export const callPhone = phone => Linking.openURL(`tel:${phone}`);
