// What a broadcast says, who it is for and what has become of it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../i18n/format';
import { Banner, Button, Card, Fact, Row, Text } from '../common';
import { Thumbnail } from '../images/Thumbnail';
import { AudienceChange } from './AudienceChange';
import { StatePills } from './BroadcastPills';
import { DeliveryProgress } from './DeliveryProgress';
import { describeAudience, describeSending, explainCancellation } from './wording';

function Outcome({ broadcast }) {
  const { t } = useTranslation();
  const { cancelledAt, withdrawnAt, stoppedByName, toldCount, correctionId } = broadcast;
  if (cancelledAt) return <Banner tone="danger" text={explainCancellation(broadcast)} />;
  if (!withdrawnAt) return null;
  const lines = [
    t('broadcasts.withdrawal.done', { name: stoppedByName, time: formatDayAndTime(withdrawnAt) }),
    toldCount > 0 && !correctionId && t('broadcasts.withdrawal.callAgain', { count: toldCount }),
  ];
  return <Banner tone="danger" text={lines.filter(Boolean).join('\n')} />;
}

export function BroadcastSummary({ broadcast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, imageUrl, sentAt, asksConfirmation, audienceChange } = broadcast;
  const linkTo = (broadcastId, label) =>
    broadcastId && (
      <Row>
        <Button
          mode="text"
          icon="arrow-right"
          label={label}
          onPress={() => navigation.push('Broadcast', { broadcastId })}
        />
      </Row>
    );
  return (
    <>
      <Card gap="smd">
        <StatePills {...broadcast} />
        <Text variant="detail" color="muted">
          {describeSending(broadcast)}
        </Text>
        <Text selectable>{text}</Text>
        {imageUrl && <Thumbnail url={imageUrl} />}
        <Fact label={t('audiences.title')} value={describeAudience(broadcast)} />
        {sentAt && <DeliveryProgress broadcast={broadcast} />}
        {broadcast.state === 'scheduled' && (
          <Text variant="detail" color="muted">
            {t('broadcasts.planned', { count: broadcast.plannedCount })}
          </Text>
        )}
        {asksConfirmation && !sentAt && (
          <Text variant="detail" color="muted">
            {t('broadcasts.willAskConfirmation')}
          </Text>
        )}
        <Outcome broadcast={broadcast} />
        {linkTo(broadcast.correctionId, t('broadcasts.seeCorrection'))}
        {linkTo(broadcast.correctsId, t('broadcasts.seeOriginal'))}
      </Card>
      {audienceChange && <AudienceChange change={audienceChange} />}
    </>
  );
}
