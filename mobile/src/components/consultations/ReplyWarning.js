// Warnings above the composer. Slimmer than a banner, to leave room for the messages.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { Fill, Icon, Row, Text } from '../common';

function Line({ icon, text, numberOfLines }) {
  return (
    <Row role="status" style={styles.line}>
      <Icon name={icon} size={sizes.iconSmall} color="caution" />
      <Fill>
        <Text variant="caption" color="caution" numberOfLines={numberOfLines}>
          {text}
        </Text>
      </Fill>
    </Row>
  );
}

export function ReplyWarning({ consultation: { patient, claimedBy, claimedByName: name } }) {
  const { t } = useTranslation();
  const isColleagues = ![null, useMe().id].includes(claimedBy);
  if (!patient.linkedPatientUserId) {
    return <Line icon="cellphone-off" text={t('consultations.unlinkedWarning')} />;
  }
  return (
    isColleagues && (
      <Line
        icon="account-alert-outline"
        text={t('consultations.claimWarning', { name })}
        numberOfLines={2}
      />
    )
  );
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: space.smd,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.cautionWash,
  },
});
