import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, sizes, space } from '../../config/theme';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Text } from './Text';

/** One line of a card or sheet: an `icon` or `left`, a title over a detail, and `right`. */
export function ListItem({ title, detail, icon, left, right, onPress, isDangerous, ...props }) {
  const content = (
    <View style={styles.item}>
      {icon ? <Icon name={icon} color={isDangerous ? 'danger' : 'primary'} /> : left}
      <Fill>
        <Text color={isDangerous ? 'danger' : 'text'}>{title}</Text>
        {Boolean(detail) && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
      </Fill>
      {right}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple
      role="button"
      onPress={() => onPress()}
      borderless
      style={styles.touch}
      {...props}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touch: { borderRadius: radius.field },
  item: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.smd,
    paddingVertical: space.xs,
  },
});
