import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { errorMessage } from '../../i18n/errors';
import { Banner, IconButton, Stack, Text } from '../common';

/** A preview's number of recipients, and who is left out. Children add lines. */
export function AudienceCount({ preview: { data, error, isEnabled, refetch }, children }) {
  const { t } = useTranslation();
  if (!isEnabled) return null;
  if (error) {
    return (
      <Banner tone="danger" text={errorMessage(error)}>
        <IconButton label={t('common.retry')} icon="refresh" onPress={refetch} />
      </Banner>
    );
  }
  return (
    <Stack gap="xxs" role="status" style={styles.box}>
      <Text variant="heading" color="primary">
        {data ? t('audiences.recipients', { count: data.recipientCount }) : t('audiences.counting')}
      </Text>
      {Object.entries(data?.excluded ?? {}).map(
        ([reason, count]) =>
          count > 0 && (
            <Text key={reason} variant="detail" color="muted">
              {t(`audiences.${reason}`, { count })}
            </Text>
          ),
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.smd, borderRadius: radius.field, backgroundColor: colors.selected },
});
