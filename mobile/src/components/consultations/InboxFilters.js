import without from 'lodash/without';
import { useTranslation } from 'react-i18next';
import { COUNT_CEILING, INBOX_FILTERS, THREAD_STATES } from 'rules/threadState.js';
import { useInboxCounts } from '../../hooks/consultations/useInbox';
import { Button, Chip, ChipGroup, ChoiceChips, Sheet } from '../common';

export const countText = count => (count >= COUNT_CEILING ? `${COUNT_CEILING - 1}+` : count);

function useCountedOptions(values, path) {
  const { t } = useTranslation();
  const counts = useInboxCounts().data;
  return values.map(value => ({
    value,
    label: [t(`${path}.${value}`), countText(counts?.[value])].join(' ').trim(),
  }));
}

/** The state to show, and the further filters that are on. `filters` is useInboxFilters'. */
export function InboxFilters({ filters: { state, only, change } }) {
  const { t } = useTranslation();
  const states = useCountedOptions(THREAD_STATES, 'consultations.states');
  return (
    <>
      <ChoiceChips
        scrolls
        label={t('inbox.filterByState')}
        options={[{ value: null, label: t('common.all') }, ...states]}
        value={state}
        onChange={picked => change({ state: picked })}
      />
      {only.length > 0 && (
        <ChipGroup scrolls>
          {only.map(filter => (
            <Chip
              key={filter}
              isRemovable
              label={t(`inbox.filters.${filter}`)}
              onPress={() => change({ only: without(only, filter) })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

export function FilterSheet({ filters: { only, change }, onClose }) {
  const { t } = useTranslation();
  // No thread is both claimed by the member and unclaimed.
  const pick = picked => {
    const opposite = { mine: 'unclaimed', unclaimed: 'mine' }[picked.at(-1)];
    change({ only: without(picked, opposite) });
  };
  return (
    <Sheet
      title={t('inbox.showOnly')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ChoiceChips
        picks="many"
        label={t('inbox.showOnly')}
        options={useCountedOptions(INBOX_FILTERS, 'inbox.filters')}
        value={only}
        onChange={pick}
      />
    </Sheet>
  );
}
