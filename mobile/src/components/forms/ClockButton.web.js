import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../common';

// The browser's own clock opens from an input that is never seen.
const HIDDEN = { position: 'absolute', right: 0, bottom: 0, visibility: 'hidden' };

export function ClockButton({ time, onPick }) {
  const { t } = useTranslation();
  const input = useRef(null);
  return (
    <View>
      <IconButton
        label={t('broadcasts.clock.open')}
        icon="clock-outline"
        onPress={() => input.current.showPicker()}
      />
      <input
        ref={input}
        type="time"
        value={time}
        onChange={event => onPick(event.target.value)}
        style={HIDDEN}
      />
    </View>
  );
}
