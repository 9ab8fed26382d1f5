import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetractRecord, useTimeline } from '../../hooks/records/useRecords';
import { formatDate, joinDetails } from '../../i18n/format';
import { EmptyState, Inset, LinkButton, PagedList, ScreenFooter } from '../common';
import { RetractSheet } from '../versions/RetractSheet';
import { RecordCard } from './RecordCard';

function RetractRecordSheet({ record, ...sheet }) {
  const { t } = useTranslation();
  const { id, type, date, summary, symptoms, medications } = record;
  return (
    <RetractSheet
      {...sheet}
      title={t('records.retract')}
      hint={t('records.retractHint')}
      what={joinDetails(
        t(`records.types.${type}`),
        formatDate(date),
        summary,
        symptoms,
        medications,
      )}
      retract={useRetractRecord(id).attempt}
    />
  );
}

export function TimelineSection({ patient, header }) {
  const { t } = useTranslation();
  const { query, records } = useTimeline(patient.id);
  const [retracting, setRetracting] = useState(null);
  const renderRecord = useCallback(
    record => <RecordCard record={record} onRetract={setRetracting} />,
    [],
  );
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
      {retracting && (
        <RetractRecordSheet
          patient={patient}
          record={retracting}
          onClose={() => setRetracting(null)}
        />
      )}
    </>
  );
}
