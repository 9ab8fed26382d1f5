import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/records/useRecords';
import { Button, EmptyState, PagedList, ScreenFooter } from '../common';
import { RecordCard } from './RecordCard';

const renderRecord = record => <RecordCard record={record} />;

export function TimelineSection({ patient, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PagedList
        query={useRecords(patient.id)}
        header={header}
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
