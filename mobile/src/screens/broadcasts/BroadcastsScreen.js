import { useTranslation } from 'react-i18next';
import { BroadcastCard } from '../../components/broadcasts/BroadcastCard';
import { Button, EmptyState, PagedList, Screen } from '../../components/common';
import { useBroadcasts } from '../../hooks/broadcasts/useBroadcasts';

const renderBroadcast = broadcast => <BroadcastCard broadcast={broadcast} />;

export function BroadcastsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('broadcasts.title')}
      footer={
        <Button
          icon="plus"
          label={t('broadcasts.new')}
          onPress={() => navigation.navigate('NewBroadcast')}
        />
      }
    >
      <PagedList
        query={useBroadcasts()}
        renderItem={renderBroadcast}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title={t('broadcasts.empty')}
            hint={t('broadcasts.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
