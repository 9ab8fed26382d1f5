import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radius, shadow, space } from '../../config/theme';
import { Fill, Row } from './Layout';
import { Text } from './Text';

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ title, action, onPress, gap = 'sm', children, style, ...props }) {
  const content = (
    <View style={[styles.content, { gap: space[gap] }]}>
      {Boolean(title) && (
        <Row>
          <Fill>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
          </Fill>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      )}
      {children}
    </View>
  );
  return onPress ? (
    <TouchableRipple
      role="button"
      onPress={() => onPress()}
      borderless
      style={[styles.card, style]}
      {...props}
    >
      {content}
    </TouchableRipple>
  ) : (
    <View style={[styles.card, style]} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...shadow, backgroundColor: colors.card, borderRadius: radius.card },
  content: { padding: space.md },
  // A button's touch area reaches into the padding, so that it does not move the title.
  action: { marginVertical: -space.smd, marginRight: -space.sm },
});
