import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../config/theme';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Text } from './Text';

/** A warning or hint in the flow of a screen. Children are its actions. */
export function Banner({ text, icon = 'information-outline', tone = 'caution', children }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      style={[styles.banner, { backgroundColor }]}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon name={icon} color={color} />
      <Fill>
        <Text variant="detail" style={{ color }}>
          {text}
        </Text>
      </Fill>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.smd,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
});
