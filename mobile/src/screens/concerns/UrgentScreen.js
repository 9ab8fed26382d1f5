import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen } from '../../components/common';
import { ConcernRow } from '../../components/concerns/ConcernRow';
import { describeUrgent } from '../../components/concerns/UrgentSection';
import { NobodyCanBeWoken } from '../../components/duty/NobodyCanBeWoken';
import { useUrgentPatients } from '../../hooks/concerns/useConcerns';

const renderRow = ({ patient, groups }) => <ConcernRow patient={patient} groups={groups} />;

export function UrgentScreen() {
  const { t } = useTranslation();
  const query = useUrgentPatients();
  return (
    <Screen
      title={t('concerns.urgent.title')}
      subtitle={query.data?.length > 0 && describeUrgent(t, query.data)}
    >
      <PagedList
        isFlush
        query={query}
        header={<NobodyCanBeWoken />}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t('concerns.urgent.none')}
            hint={t('concerns.urgent.noneHint')}
          />
        }
      />
    </Screen>
  );
}
