import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { THREAD_STATES } from 'rules/threadState.js';
import { ChoiceChips, EmptyState, PagedList, Screen } from '../../components/common';
import { renderConsultation } from '../../components/consultations/ConsultationRow';
import { useInbox, useInboxCounts } from '../../hooks/consultations/useInbox';
import { optionsFrom } from '../../i18n/format';

export function InboxScreen() {
  const { t } = useTranslation();
  const [state, setState] = useState(undefined);
  const counts = useInboxCounts().data;
  const filters = [
    { value: undefined, label: t('common.all') },
    ...optionsFrom(THREAD_STATES, 'consultations.states'),
  ];
  return (
    <Screen
      isTab
      title={t('consultations.title')}
      subtitle={counts && t('consultations.waiting', { count: counts.open })}
    >
      <ChoiceChips
        scrolls
        label={t('consultations.filter')}
        options={filters}
        value={state}
        onChange={setState}
      />
      <PagedList
        query={useInbox({ state })}
        renderItem={renderConsultation}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t(state ? 'consultations.noneInState' : 'consultations.empty')}
            hint={t('consultations.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
