import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fillFields } from 'rules/broadcasts/fields.js';
import { colors, radius, sizes, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { useStudio } from '../../hooks/studios/useStudio';
import { describePatient, joinDetails } from '../../i18n/format';
import { Pill, Row, Stack, Text } from '../common';
import { Thumbnail } from '../images/Thumbnail';

/** An unsent notice as this patient will see it. */
export function NoticeBubble({ notice: { text, imageUrl, asksConfirmation }, patient }) {
  const { t } = useTranslation();
  const studioName = useStudio().data?.name;
  const { displayName } = useMe();
  return (
    <Stack gap="xs">
      <Stack gap="xxs">
        <Text variant="label">{t('broadcasts.seenBy', patient)}</Text>
        <Text variant="detail" color="muted">
          {describePatient(patient)}
        </Text>
      </Stack>
      <Stack gap="sm" style={styles.bubble}>
        <Text variant="tag" color="muted">
          {joinDetails(studioName, displayName)}
        </Text>
        <Text>{fillFields(text.trim(), { patientName: patient.name, studioName })}</Text>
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
