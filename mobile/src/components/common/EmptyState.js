import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Children are the action that gets the user going. */
export function EmptyState({ icon, title, hint, children }) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={sizes.iconHero} color="accent" />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {hint && (
        <Text variant="detail" color="muted" isCentered>
          {hint}
        </Text>
      )}
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  action: { marginTop: space.sm, minWidth: sizes.thumbnail, maxWidth: '100%' },
});
