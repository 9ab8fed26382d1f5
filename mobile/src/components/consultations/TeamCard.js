// How the team is keeping up: who waits now, and how long a first reply has been taking.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useInboxCounts, useReplyTimes } from '../../hooks/consultations/useInbox';
import { Row, Text } from '../common';
import { formatDuration } from './duration';
import { countText } from './InboxFilters';

const NOT_KNOWN = '–';

const median = period =>
  period?.count > 0 ? formatDuration(Math.floor(period.medianSeconds / 60)) : NOT_KNOWN;

function Statistic({ value, label }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="strong" color="primary" isCentered>
        {value}
      </Text>
      <Text variant="caption" color="muted" isCentered>
        {label}
      </Text>
    </View>
  );
}

export function TeamCard() {
  const { t } = useTranslation();
  const counts = useInboxCounts().data;
  const times = useReplyTimes().data;
  return (
    <Row role="group" aria-label={t('inbox.team')} style={styles.card}>
      <Statistic value={countText(counts?.open) ?? NOT_KNOWN} label={t('inbox.waitingNow')} />
      <Statistic value={median(times?.last7Days)} label={t('inbox.firstReply', { days: 7 })} />
      <Statistic value={median(times?.last30Days)} label={t('inbox.firstReply', { days: 30 })} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'flex-start',
    marginHorizontal: space.md,
    marginTop: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.selected,
  },
  figure: { flex: 1 },
});
