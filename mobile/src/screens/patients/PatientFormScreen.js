// Add Patient and Edit Patient.
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { patientSchema, SEXES } from 'rules/schemas/patients.js';
import { Card, QueryView, Screen, ScreenFooter, ScrollPage } from '../../components/common';
import { DiagnosesField } from '../../components/diagnoses/DiagnosesField';
import { ChoiceField, DateField, FormActions, TextField } from '../../components/forms';
import { TagsField } from '../../components/tags/TagsField';
import { useClientId } from '../../hooks/common/useClientId';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useCreatePatient, usePatient, useUpdatePatient } from '../../hooks/patients/usePatients';
import { optionsFrom } from '../../i18n/format';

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

/** `onSave(values, changedFields)` may resolve with where to go next; otherwise the screen goes back. */
function PatientForm({ patient, onSave }) {
  const { t } = useTranslation();
  const form = useSchemaForm(patientSchema, pick(patient, Object.keys(BLANK)));
  const { isDirty, dirtyFields } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const save = form.submitWith(async values =>
    leave(await onSave(values, Object.keys(dirtyFields))),
  );
  return (
    <>
      <ScrollPage>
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
      <PatientForm patient={BLANK} onSave={create} />
    </Screen>
  );
}

export function EditPatientScreen({
  route: {
    params: { patientId },
  },
}) {
  const { t } = useTranslation();
  const { attempt } = useUpdatePatient(patientId);
  // Only what changed, so that a colleague's edit of another field stands.
  const update = async (values, changedFields) => void (await attempt(pick(values, changedFields)));
  return (
    <Screen title={t('patients.edit')}>
      <QueryView query={usePatient(patientId)}>
        {patient => <PatientForm patient={patient} onSave={update} />}
      </QueryView>
    </Screen>
  );
}
