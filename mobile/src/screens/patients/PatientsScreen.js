import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BroadcastsButton } from '../../components/broadcasts/BroadcastButtons';
import {
  Button,
  EmptyState,
  Inset,
  PagedList,
  Row,
  Screen,
  SearchBar,
  Stack,
} from '../../components/common';
import { FollowUpsButton } from '../../components/followUps/FollowUpButtons';
import { PatientFilters, useFilterOptions } from '../../components/patients/PatientFilters';
import { renderPatient } from '../../components/patients/PatientRow';
import { usePatientCounts, usePatients } from '../../hooks/patients/usePatients';

export function PatientsScreen({ navigation }) {
  const { t } = useTranslation();
  const [q, setQ] = useState(undefined);
  const [picked, setPicked] = useState({});
  const options = useFilterOptions();
  // A filter whose chip is gone, such as a deleted tag's, no longer applies.
  const filters = pickBy(picked, (value, filter) =>
    options[filter].some(option => option.value === value),
  );
  const counts = usePatientCounts().data;
  const add = {
    label: t('patients.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('AddPatient'),
  };

  const manage = {
    label: t('tags.manager'),
    icon: 'tag-multiple-outline',
    onPress: () => navigation.navigate('TagManager'),
  };

  const importing = {
    label: t('imports.title'),
    icon: 'file-import-outline',
    onPress: () => navigation.navigate('ImportPatients'),
  };

  const header = (
    <>
      <Inset>
        <Row wraps>
          <FollowUpsButton />
          <BroadcastsButton />
        </Row>
        <SearchBar label={t('patients.search')} onSearch={setQ} />
      </Inset>
      <PatientFilters options={options} filters={filters} onChange={setPicked} />
    </>
  );
  const empty =
    q || Object.values(filters).some(Boolean) ? (
      <EmptyState
        icon="account-search-outline"
        title={t('patients.noMatch')}
        hint={t('patients.noMatchHint')}
      />
    ) : (
      <EmptyState
        icon="account-plus-outline"
        title={t('patients.empty')}
        hint={t('patients.emptyHint')}
      >
        <Stack gap="xs">
          <Button {...add} />
          <Button mode="text" {...importing} />
        </Stack>
      </EmptyState>
    );

  return (
    <Screen
      isTab
      title={t('patients.title')}
      subtitle={counts && t('patients.count', { count: counts.active })}
      actions={[manage, importing, add]}
    >
      <PagedList
        query={usePatients({ q, ...filters })}
        renderItem={renderPatient}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
