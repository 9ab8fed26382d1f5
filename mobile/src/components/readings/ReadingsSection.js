import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadings, useRetractReading } from '../../hooks/readings/useReadings';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { EmptyState, Inset, LinkButton, PagedList, ScreenFooter } from '../common';
import { RetractSheet } from '../versions/RetractSheet';
import { ReadingCard, readingValue } from './ReadingCard';
import { TrendCard } from './TrendCard';

function RetractReadingSheet({ reading, ...sheet }) {
  const { t } = useTranslation();
  const { attempt } = useRetractReading();
  return (
    <RetractSheet
      {...sheet}
      title={t('readings.retract')}
      hint={t('readings.retractHint')}
      what={joinDetails(readingValue(reading), formatDayAndTime(reading.measuredAt))}
      retract={({ reason }) => attempt({ id: reading.id, reason })}
    />
  );
}

export function ReadingsSection({ patient, section: kind, header }) {
  const { t } = useTranslation();
  const query = useReadings(patient.id, kind);
  const latest = query.data?.find(({ retractedAt }) => !retractedAt);
  const [retracting, setRetracting] = useState(null);
  const renderReading = useCallback(
    reading => <ReadingCard reading={reading} onRetract={setRetracting} />,
    [],
  );
  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {header}
            {latest && (
              <Inset>
                <TrendCard latest={latest} />
              </Inset>
            )}
          </>
        }
        renderItem={renderReading}
        empty={
          <EmptyState
            icon="chart-line"
            title={t('readings.empty')}
            hint={t('readings.emptyHint')}
          />
        }
      />
      <ScreenFooter>
        <LinkButton
          icon="plus"
          label={t('readings.add')}
          to="AddReading"
          params={{ patientId: patient.id, kind }}
        />
      </ScreenFooter>
      {retracting && (
        <RetractReadingSheet
          patient={patient}
          reading={retracting}
          onClose={() => setRetracting(null)}
        />
      )}
    </>
  );
}
