import { useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from '../common';

// The browser's own calendar or clock opens from an input that is never seen.
const HIDDEN = { position: 'absolute', right: 0, bottom: 0, visibility: 'hidden' };

export function PickerButton({ mode, label, icon, value, onPick }) {
  const input = useRef(null);
  return (
    <View>
      <IconButton label={label} icon={icon} onPress={() => input.current.showPicker()} />
      <input
        ref={input}
        type={mode}
        value={value}
        onChange={event => onPick(event.target.value)}
        style={HIDDEN}
      />
    </View>
  );
}
