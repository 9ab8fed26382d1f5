import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { withoutGone } from 'rules/audiences.js';
import { colors, radius, space } from '../../config/theme';
import { errorMessage } from '../../i18n/errors';
import { Banner, Button, IconButton, Row, Stack, Text } from '../common';
import { AudienceNames } from './AudienceNames';

/**
 * A preview's number of recipients, and who is left out. Children add lines. With the `form`
 * and `names` (AudienceNames's `groups` and `useNames`) it also opens the names behind the count.
 */
export function AudienceCount({ form, preview, names, children }) {
  const { t } = useTranslation();
  const [showsNames, setShowsNames] = useState(false);
  const { data, error, isEnabled, refetch } = preview;
  if (!isEnabled) return null;
  if (error?.gone && form) {
    const dropGone = () =>
      form.setValue('audience', withoutGone(form.getValues('audience'), error.gone), {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    return (
      <Stack gap="sm">
        <Banner tone="danger" text={t('audiences.gone')} />
        <Button mode="outlined" label={t('audiences.dropGone')} onPress={dropGone} />
      </Stack>
    );
  }
  if (error) {
    return (
      <Banner tone="danger" text={errorMessage(error)}>
        <IconButton label={t('common.retry')} icon="refresh" onPress={refetch} />
      </Banner>
    );
  }
  return (
    <Stack gap="xxs" role="status" style={styles.box}>
      <Row wraps gap="xxs" style={styles.total}>
        <Text variant="heading" color="primary">
          {data
            ? t('audiences.recipients', { count: data.recipientCount })
            : t('audiences.counting')}
        </Text>
        {data && names && (
          <Button mode="text" label={t('audiences.seeNames')} onPress={() => setShowsNames(true)} />
        )}
      </Row>
      {Object.entries(data?.excluded ?? {}).map(
        ([reason, count]) =>
          count > 0 && (
            <Text key={reason} variant="detail" color="muted">
              {t(`audiences.${reason}`, { count })}
            </Text>
          ),
      )}
      {children}
      {showsNames && names && (
        <AudienceNames
          {...names}
          audience={form.getValues('audience')}
          onClose={() => setShowsNames(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.smd, borderRadius: radius.field, backgroundColor: colors.selected },
  total: { justifyContent: 'space-between' },
});
