import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../config/theme';
import { errorMessage } from '../../i18n/errors';
import { Button } from './Button';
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

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error.code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      hint={errorMessage(error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, padding: space.xl },
  action: { marginTop: space.sm, maxWidth: '100%' },
});
