// Add Patient and Edit Patient.
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { patientSchema, SEXES } from 'rules/schemas/patients.js';
import { Card, QueryView, Screen, ScreenFooter, ScrollPage } from '../../components/common';
import { DiagnosesField } from '../../components/diagnoses/DiagnosesField';
import { ChoiceField, DateField, FormActions, TextField } from '../../components/forms';
import { RefusalReason } from '../../components/offline/Refusal';
import { TagsField } from '../../components/tags/TagsField';
import { useClientId } from '../../hooks/common/useClientId';
import { useIsOffline } from '../../hooks/common/useOffline';
import { useEditForm } from '../../hooks/offline/useEditForm';
import { useDuplicateWarning } from '../../hooks/patients/useDuplicateWarning';
import { useCreatePatient, usePatient } from '../../hooks/patients/usePatients';
import { usePatientToEdit } from '../../hooks/patients/usePatientToEdit';
import { optionsFrom } from '../../i18n/format';
import { queueEdit } from '../../services/edits/queue';

const BLANK = {
  name: '',
  sex: null,
  birthDate: '',
  phone: '',
  idNumber: '',
  diagnosisIds: [],
  tagIds: [],
  chadsVasc: '',
};

const IDENTIFYING = ['name', 'birthDate', 'idNumber'];

/** `onSave` is as useEditForm's, and is called once any duplicate warning has been accepted. */
function PatientForm({ patient, onSave }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const confirmNoDuplicate = useDuplicateWarning();
  const { form, save } = useEditForm(
    patientSchema,
    pick(patient, Object.keys(BLANK)),
    async (values, changedFields) => {
      const needsCheck = !isOffline && IDENTIFYING.some(field => changedFields.includes(field));
      if (needsCheck && !(await confirmNoDuplicate(values, patient.id))) return false;
      return onSave(values, changedFields);
    },
  );
  return (
    <>
      <ScrollPage>
        {patient.refusedEdit && <RefusalReason edit={patient.refusedEdit} />}
        <Card gap="md">
          <TextField
            form={form}
            name="name"
            label={t('patients.name')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <ChoiceField
            form={form}
            name="sex"
            label={t('patients.sex')}
            options={optionsFrom(SEXES, 'patients.sexes')}
          />
          <DateField form={form} name="birthDate" label={t('patients.birthDate')} />
          <TextField
            form={form}
            name="phone"
            label={t('patients.phone')}
            inputMode="tel"
            autoComplete="off"
          />
          <TextField
            form={form}
            name="idNumber"
            label={t('patients.idNumber')}
            isOptional
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
        </Card>
        <Card gap="md">
          <DiagnosesField form={form} name="diagnosisIds" />
          <TagsField form={form} name="tagIds" />
          <TextField
            form={form}
            name="chadsVasc"
            label={t('patients.chadsVasc')}
            isOptional
            hint={t('patients.chadsVascHint')}
            inputMode="numeric"
          />
        </Card>
      </ScrollPage>
      <ScreenFooter>
        <FormActions form={form} hasLongForm label={t('common.save')} onPress={save} />
      </ScreenFooter>
    </>
  );
}

export function AddPatientScreen({ navigation }) {
  const { t } = useTranslation();
  const id = useClientId();
  const { attempt } = useCreatePatient();
  async function create(values) {
    await attempt({ ...values, id });
    return () => navigation.replace('PatientFile', { patientId: id });
  }
  return (
    <Screen title={t('patients.add')}>
      <PatientForm patient={{ ...BLANK, id }} onSave={create} />
    </Screen>
  );
}

function EditPatientForm({ patient }) {
  const update = (values, changedFields) =>
    queueEdit({ kind: 'editPatient', patient, targetId: patient.id, values, changedFields });
  return <PatientForm patient={usePatientToEdit(patient)} onSave={update} />;
}

export function EditPatientScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('patients.edit')}>
      <QueryView query={usePatient(params.patientId)}>
        {patient => <EditPatientForm patient={patient} />}
      </QueryView>
    </Screen>
  );
}
