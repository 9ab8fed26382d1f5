import { useTranslation } from 'react-i18next';
import { useTimeline } from '../../hooks/records/useRecords';
import { EmptyState, Inset, LinkButton, PagedList, ScreenFooter } from '../common';
import { RecordCard } from './RecordCard';

const renderRecord = record => <RecordCard record={record} />;

export function TimelineSection({ patient, header }) {
  const { t } = useTranslation();
  const { query, records } = useTimeline(patient.id);
  // Without the timeline, new records still show, above the note that says the rest is missing.
  const onlyInQueue = !query.data && records.length > 0 && (
    <Inset>
      {records.map(record => (
        <RecordCard key={record.id} record={record} />
      ))}
    </Inset>
  );
  return (
    <>
      <PagedList
        query={query}
        items={records}
        header={
          <>
            {header}
            {onlyInQueue}
          </>
        }
        renderItem={renderRecord}
        empty={
          <EmptyState
            icon="timeline-text-outline"
            title={t('records.empty')}
            hint={t('records.emptyHint')}
          />
        }
      />
      <ScreenFooter>
        <LinkButton
          icon="plus"
          label={t('records.add')}
          to="AddRecord"
          params={{ patientId: patient.id }}
        />
      </ScreenFooter>
    </>
  );
}
