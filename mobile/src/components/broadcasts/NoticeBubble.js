import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fillFields } from 'rules/broadcasts/fields.js';
import { colors, radius, sizes, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { useStudio } from '../../hooks/studios/useStudio';
import { joinDetails } from '../../i18n/format';
import { Pill, Row, Stack, Text } from '../common';
import { Thumbnail } from '../images/Thumbnail';

/** An unsent notice as the patient called `patientName` will see it. */
export function NoticeBubble({ notice: { text, imageUrl, asksConfirmation }, patientName }) {
  const { t } = useTranslation();
  const studioName = useStudio().data?.name;
  const { displayName } = useMe();
  return (
    <Stack gap="xs">
      <Text variant="label">{t('broadcasts.seenBy', { name: patientName })}</Text>
      <Stack gap="sm" style={styles.bubble}>
        <Text variant="tag" color="muted">
          {joinDetails(studioName, displayName)}
        </Text>
        <Text>{fillFields(text.trim(), { patientName, studioName })}</Text>
        {imageUrl && <Thumbnail url={imageUrl} />}
        {asksConfirmation && (
          <Row>
            <Pill tone="primary" icon="check-decagram" label={t('broadcasts.understood')} />
          </Row>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: space.smd,
    borderRadius: radius.bubble,
    borderTopLeftRadius: space.xs,
    borderWidth: sizes.line,
    borderColor: colors.sand,
    backgroundColor: colors.page,
  },
});
