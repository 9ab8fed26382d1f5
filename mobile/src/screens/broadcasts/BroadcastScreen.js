import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionsSheet } from '../../components/broadcasts/ActionsSheet';
import { BroadcastSummary } from '../../components/broadcasts/BroadcastSummary';
import { RecipientList } from '../../components/broadcasts/RecipientList';
import { ScheduledActions } from '../../components/broadcasts/ScheduledActions';
import { Button, QueryView, Screen, ScrollPage } from '../../components/common';
import { useBroadcast } from '../../hooks/broadcasts/useBroadcasts';

export function BroadcastScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const [showsActions, setShowsActions] = useState(false);
  const query = useBroadcast(params.broadcastId);
  const broadcast = query.data;
  const more = {
    label: t('common.more'),
    icon: 'dots-vertical',
    onPress: () => setShowsActions(true),
  };
  const nextStep = (screen, label) => (
    <Button label={label} onPress={() => navigation.push(screen, params)} />
  );
  const footer =
    broadcast &&
    {
      scheduled: <ScheduledActions broadcast={broadcast} />,
      cancelled: nextStep('CopyBroadcast', t('broadcasts.copy')),
      withdrawn: !broadcast.correctionId && nextStep('CorrectBroadcast', t('broadcasts.correct')),
    }[broadcast.state];

  return (
    <Screen title={t('broadcasts.detail')} actions={[broadcast && more]} footer={footer}>
      <QueryView query={query}>
        {() =>
          broadcast.sentAt ? (
            <RecipientList broadcast={broadcast} />
          ) : (
            <ScrollPage>
              <BroadcastSummary broadcast={broadcast} />
            </ScrollPage>
          )
        }
      </QueryView>
      {showsActions && (
        <ActionsSheet broadcast={broadcast} onClose={() => setShowsActions(false)} />
      )}
    </Screen>
  );
}
