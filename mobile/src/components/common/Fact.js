import { View } from 'react-native';
import { Text } from './Text';

/** A small label above its value, which is `value` or the children. */
export function Fact({ label, value, color, isStruck, children }) {
  return (
    <View>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      {children ?? (
        <Text color={color} isStruck={isStruck} selectable>
          {value}
        </Text>
      )}
    </View>
  );
}
