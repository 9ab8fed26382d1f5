import { StyleSheet, View } from 'react-native';
import { hasChinese } from 'rules/text.js';
import { colors, radius, sizes } from '../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';

function initialsOf(name) {
  if (hasChinese(name)) return Array.from(name).find(hasChinese);
  return name
    .replace(/^(Dr|Prof)\.? /i, '')
    .split(' ')
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name = '', icon, isLarge }) {
  const size = isLarge ? sizes.avatarLarge : sizes.avatar;
  return (
    <View style={[styles.circle, { width: size, height: size }]} aria-hidden>
      {icon ? (
        <Icon name={icon} color="onPrimary" />
      ) : (
        <Text variant={isLarge ? 'title' : 'heading'} color="onPrimary" allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
