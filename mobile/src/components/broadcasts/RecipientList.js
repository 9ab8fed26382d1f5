// A sent broadcast's summary, above its patients by status.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listSizes } from 'rules/broadcasts/receipts.js';
import { useRecipients } from '../../hooks/broadcasts/useBroadcasts';
import { ChoiceChips, EmptyState, Inset, PagedList, SearchBar } from '../common';
import { BroadcastSummary } from './BroadcastSummary';
import { RecipientRow } from './RecipientRow';
import { Reminder } from './Reminder';

const keyOf = receipt => receipt.patientId;

export function RecipientList({ broadcast }) {
  const { t } = useTranslation();
  const { id, state, recipientCount, missedCount } = broadcast;
  const isStanding = state === 'sent';
  const [picked, setPicked] = useState('notReached');
  const [q, setQ] = useState(undefined);
  const list = picked === 'notReached' && !isStanding ? 'all' : picked;
  const query = useRecipients(id, { status: list === 'all' ? undefined : list, q });

  const options = Object.entries({ ...listSizes(broadcast), all: recipientCount + missedCount })
    .filter(([name, count]) => (name === 'notReached' ? isStanding : count > 0 || name === list))
    .map(([value, count]) => {
      const name = value === 'read' && broadcast.asksConfirmation ? 'unconfirmed' : value;
      return { value, label: t(`broadcasts.lists.${name}`, { count }) };
    });
  const renderItem = useCallback(
    receipt => <RecipientRow broadcastId={id} isStanding={isStanding} receipt={receipt} />,
    [id, isStanding],
  );

  const header = (
    <>
      <Inset>
        <BroadcastSummary broadcast={broadcast} />
        {isStanding && <Reminder broadcast={broadcast} />}
        <SearchBar label={t('patients.search')} onSearch={setQ} />
      </Inset>
      <ChoiceChips
        scrolls
        label={t('broadcasts.lists.label')}
        options={options}
        value={list}
        onChange={setPicked}
      />
    </>
  );
  const empty =
    list === 'notReached' && !q ? (
      <EmptyState icon="check-circle-outline" title={t('broadcasts.lists.allReached')} />
    ) : (
      <EmptyState icon="account-search-outline" title={t('broadcasts.lists.nobody')} />
    );

  return (
    <PagedList query={query} keyOf={keyOf} header={header} renderItem={renderItem} empty={empty} />
  );
}
