import { useTranslation } from 'react-i18next';
import { useReadings } from '../../hooks/readings/useReadings';
import { EmptyState, PagedList } from '../common';
import { ReadingCard } from './ReadingCard';

const renderReading = reading => <ReadingCard reading={reading} />;

export function ReadingsSection({ patient, section: kind, header }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useReadings(patient.id, kind)}
      header={header}
      renderItem={renderReading}
      empty={
        <EmptyState icon="chart-line" title={t('readings.empty')} hint={t('readings.emptyHint')} />
      }
    />
  );
}
