import { useTranslation } from 'react-i18next';
import { readingSchema } from 'rules/schemas/readings.js';
import { VITAL_LIMITS, VITAL_UNITS, VITALS_OF } from 'rules/vitals.js';
import { Card, ScrollPage } from '../../components/common';
import { FormActions, TextField } from '../../components/forms';
import { PatientScreen } from '../../components/patients/PatientScreen';
import { MeasuredAtFields } from '../../components/readings/MeasuredAtFields';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useCreateReading } from '../../hooks/readings/useReadings';

export function AddReadingScreen({ route: { params } }) {
  const { t } = useTranslation();
  const kind = params.kind === 'spo2' ? 'spo2' : 'bp';
  const vitals = [...VITALS_OF[kind], 'pulse'];
  const form = useSchemaForm(readingSchema, {
    kind,
    ...Object.fromEntries(vitals.map(vital => [vital, ''])),
  });
  const leave = useLeaveGuard(form.hasChanges);
  const create = useCreateReading(params.patientId);
  const save = form.submitWith(values => create(values).then(() => leave()));

  return (
    <PatientScreen
      title={t(`patients.sections.${kind}`)}
      patientId={params.patientId}
      footer={<FormActions form={form} label={t('common.save')} onPress={save} hasLongForm />}
    >
      {() => (
        <ScrollPage>
          <Card gap="md">
            {vitals.map((vital, index) => (
              <TextField
                key={vital}
                form={form}
                name={vital}
                label={t(`readings.vitals.${vital}`)}
                hint={t('readings.range', { ...VITAL_LIMITS[vital], unit: VITAL_UNITS[vital] })}
                isOptional={vital === 'pulse'}
                inputMode="numeric"
                autoFocus={index === 0}
              />
            ))}
            <MeasuredAtFields form={form} />
          </Card>
        </ScrollPage>
      )}
    </PatientScreen>
  );
}
