import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/format';
import { Card, Text } from '../common';
import { StatePills } from './BroadcastPills';
import { DeliveryProgress } from './DeliveryProgress';
import { describeAudience, describeSending, explainCancellation } from './wording';

export const BroadcastCard = memo(function Entry({ broadcast }) {
  // Its times follow the studio's zone through this.
  useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.push('Broadcast', { broadcastId: broadcast.id })}>
      <StatePills {...broadcast} />
      <Text variant="detail" color="muted" numberOfLines={2}>
        {joinDetails(describeSending(broadcast), describeAudience(broadcast))}
      </Text>
      <Text numberOfLines={3}>{broadcast.text}</Text>
      {broadcast.sentAt && <DeliveryProgress broadcast={broadcast} />}
      {broadcast.cancelledAt && (
        <Text variant="detail" color="danger">
          {explainCancellation(broadcast)}
        </Text>
      )}
    </Card>
  );
});
