import { useTranslation } from 'react-i18next';
import { useReadings } from '../../hooks/readings/useReadings';
import { EmptyState, Inset, LinkButton, PagedList, ScreenFooter } from '../common';
import { ReadingCard } from './ReadingCard';
import { TrendCard } from './TrendCard';

const renderReading = reading => <ReadingCard reading={reading} />;

export function ReadingsSection({ patient, section: kind, header }) {
  const { t } = useTranslation();
  const query = useReadings(patient.id, kind);
  const latest = query.data?.[0];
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
    </>
  );
}
