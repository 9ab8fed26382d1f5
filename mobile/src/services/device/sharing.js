import Share from 'react-native-share';

export const canShare = true;

export const shareText = message => Share.open({ message, failOnCancel: false });
