import { View } from 'react-native';
import { Text } from './Text';

/** A small label above its value, which is `value` or the children. */
export function Fact({ label, value, color, children }) {
  return (
    <View>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      {children ?? (
        <Text color={color} selectable>
          {value}
        </Text>
      )}
    </View>
  );
}
