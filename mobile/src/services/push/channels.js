// Android's kinds of notification. A channel's sound and importance are fixed once it exists, so
// changing them takes a new id.
import { t } from 'i18next';
import notifee, { AndroidImportance } from 'react-native-notify-kit';

const CHANNELS = {
  routine: { importance: AndroidImportance.HIGH, sound: 'default' },
  urgent: {
    importance: AndroidImportance.HIGH,
    // The phone's own ringtone.
    sound: 'content://settings/system/ringtone',
    vibrationPattern: [100, 1000, 300, 1000, 300, 1000, 300, 1000],
  },
  reachable: { importance: AndroidImportance.LOW },
};

// Release 0.1.0 made it, without a sound.
const SILENT_CHANNEL = 'alerts';

/** Also renames them, if the language has changed. */
export async function createChannels() {
  await notifee.createChannels(
    Object.entries(CHANNELS).map(([id, channel]) => ({
      id,
      name: t(`notifications.channels.${id}`),
      badge: id !== 'reachable',
      ...channel,
    })),
  );
  await notifee.deleteChannel(SILENT_CHANNEL);
}

/** A notification's `android` options. Android 7 has no channels, and reads the sound from these. */
export const onChannel = channelId => ({
  channelId,
  ...CHANNELS[channelId],
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
});
