import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTimeline } from '../../hooks/records/useRecords';
import { Button, EmptyState, PagedList, ScreenFooter, Stack } from '../common';
import { RecordCard } from './RecordCard';

const renderRecord = record => <RecordCard record={record} />;

export function TimelineSection({ patient, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, records } = useTimeline(patient.id);
  // Without the timeline, new records still show, above the note that says the rest is missing.
  const onlyInQueue = !query.data && records.length > 0 && (
    <Stack isPadded gap="sm">
      {records.map(record => (
        <RecordCard key={record.id} record={record} />
      ))}
    </Stack>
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
        <Button
          icon="plus"
          label={t('records.add')}
          onPress={() => navigation.navigate('AddRecord', { patientId: patient.id })}
        />
      </ScreenFooter>
    </>
  );
}
