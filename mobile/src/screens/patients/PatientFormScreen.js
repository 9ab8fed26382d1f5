// Add Patient and Edit Patient.
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { patientSchema, SEXES } from 'rules/schemas/patients.js';
import { Card, QueryView, Screen, ScreenFooter, ScrollPage } from '../../components/common';
import { DiagnosesField } from '../../components/diagnoses/DiagnosesField';
import { ChoiceField, DateField, FormActions, TextField } from '../../components/forms';
import { partsOf } from '../../components/offline/conflictParts';
import { RefusalReason } from '../../components/offline/Refusal';
import { TagsField } from '../../components/tags/TagsField';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useEdits } from '../../hooks/offline/useEdits';
import { useBirthDateCheck } from '../../hooks/patients/useBirthDateCheck';
import { useCreatePatient } from '../../hooks/patients/useCreatePatient';
import { useDuplicateWarning } from '../../hooks/patients/useDuplicateWarning';
import { usePatient } from '../../hooks/patients/usePatients';
import { optionsFrom } from '../../i18n/format';
import { applyEdits } from '../../services/edits/overlay';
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

const FIELDS = Object.keys(BLANK);

const IDENTIFYING = ['name', 'birthDate', 'idNumber'];

/** `onSave(values, changedFields)` resolves with where to go, with nothing to go back, or with false to stay. */
function PatientForm({ patient, onSave }) {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: patientSchema,
    saved: pick(patient, FIELDS),
    parts: partsOf(FIELDS),
  });
  const leave = useLeaveGuard(form.hasChanges);
  const save = form.submitWith(async (values, _patch, { changedFields }) => {
    const next = await onSave(values, changedFields);
    if (next !== false) leave(next);
  });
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
  const create = useCreatePatient();
  async function add(values) {
    const patient = await create(values);
    return patient && (() => navigation.replace('PatientFile', { patientId: patient.id }));
  }
  return (
    <Screen title={t('patients.add')}>
      <PatientForm patient={BLANK} onSave={add} />
    </Screen>
  );
}

/** The form also shows any refused edit, for the user to fix. */
function EditPatientForm({ patient }) {
  const confirmNoDuplicate = useDuplicateWarning();
  const checkBirthDate = useBirthDateCheck(patient.id);
  async function update(values, changedFields) {
    if (changedFields.includes('birthDate')) await checkBirthDate(values.birthDate);
    const needsCheck = IDENTIFYING.some(field => changedFields.includes(field));
    if (needsCheck && !(await confirmNoDuplicate(values, patient.id))) return false;
    const edit = { kind: 'editPatient', patient, targetId: patient.id };
    await queueEdit({ ...edit, values, changedFields, known: patient });
  }
  return <PatientForm patient={applyEdits(patient, useEdits())} onSave={update} />;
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
