import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BROADCAST_STATES } from 'rules/schemas/broadcasts.js';
import { BroadcastCard } from '../../components/broadcasts/BroadcastCard';
import {
  ChoiceChips,
  EmptyState,
  Inset,
  LinkButton,
  PagedList,
  Screen,
  SearchBar,
} from '../../components/common';
import { useBroadcasts } from '../../hooks/broadcasts/useBroadcasts';
import { optionsFrom } from '../../i18n/format';

const renderBroadcast = broadcast => <BroadcastCard broadcast={broadcast} />;

export function BroadcastsScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState(undefined);
  const [state, setState] = useState(undefined);
  const emptiness = q || state ? 'noMatch' : 'empty';
  return (
    <Screen
      title={t('broadcasts.title')}
      footer={<LinkButton icon="plus" label={t('broadcasts.new')} to="NewBroadcast" />}
    >
      <Inset>
        <SearchBar label={t('broadcasts.search')} onSearch={setQ} />
      </Inset>
      <ChoiceChips
        scrolls
        label={t('broadcasts.states.label')}
        options={[
          { value: undefined, label: t('common.all') },
          ...optionsFrom(BROADCAST_STATES, 'broadcasts.states'),
        ]}
        value={state}
        onChange={setState}
      />
      <PagedList
        query={useBroadcasts({ q, state })}
        renderItem={renderBroadcast}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title={t(`broadcasts.${emptiness}`)}
            hint={t(`broadcasts.${emptiness}Hint`)}
          />
        }
      />
    </Screen>
  );
}
