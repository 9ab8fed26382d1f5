import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BROADCAST_STATES } from 'rules/schemas/broadcasts.js';
import { BroadcastCard } from '../../components/broadcasts/BroadcastCard';
import {
  Button,
  ChoiceChips,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
  Stack,
} from '../../components/common';
import { space } from '../../config/theme';
import { useBroadcasts } from '../../hooks/broadcasts/useBroadcasts';
import { optionsFrom } from '../../i18n/format';

const renderBroadcast = broadcast => <BroadcastCard broadcast={broadcast} />;

export function BroadcastsScreen({ navigation }) {
  const { t } = useTranslation();
  const [q, setQ] = useState(undefined);
  const [state, setState] = useState(undefined);
  const emptiness = q || state ? 'noMatch' : 'empty';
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
      <Stack style={styles.search}>
        <SearchBar label={t('broadcasts.search')} onSearch={setQ} />
      </Stack>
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingTop: space.smd },
});
