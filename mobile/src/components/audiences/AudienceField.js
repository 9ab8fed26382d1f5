// Picks who a broadcast or a follow-up goes to.
import without from 'lodash/without';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AUDIENCE_TYPES } from 'rules/schemas/audiences.js';
import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { usePatient } from '../../hooks/patients/usePatients';
import { useTags } from '../../hooks/tags/useTags';
import { describePatient, joinDetails, optionsFrom } from '../../i18n/format';
import { Chip, ChipGroup, ChoiceChips, QueryView, Text } from '../common';
import { FieldFrame } from '../forms';
import { diagnosisOptions, tagOptions } from '../patients/groupOptions';
import { PatientPicker } from '../patients/PatientPicker';

/** Nobody, unless the screen was opened for one patient: "all" is never assumed. */
export const startingAudience = patientId => ({ type: 'list', ids: patientId ? [patientId] : [] });

function GroupChoice({ label, query, toOptions, ids, onChange }) {
  const { t } = useTranslation();
  return (
    <QueryView query={query} rows={1}>
      {groups =>
        groups.length > 0 ? (
          <ChoiceChips
            picks="many"
            label={label}
            options={toOptions(groups)}
            value={ids}
            onChange={onChange}
          />
        ) : (
          <Text variant="detail" color="muted">
            {t('audiences.nothingToPick')}
          </Text>
        )
      }
    </QueryView>
  );
}

function PatientChip({ patientId, onRemove }) {
  const patient = usePatient(patientId).data;
  return (
    <Chip
      isRemovable
      label={patient ? joinDetails(patient.name, describePatient(patient)) : '…'}
      onPress={onRemove}
    />
  );
}

function PatientChoice({ ids, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <ChipGroup>
      {ids.map(id => (
        <PatientChip key={id} patientId={id} onRemove={() => onChange(without(ids, id))} />
      ))}
      <Chip icon="plus" label={t('audiences.pick')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <PatientPicker
          title={t('audiences.pick')}
          ids={ids}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ChipGroup>
  );
}

export function AudienceField({ form, name = 'audience' }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { type, ids } = field.value;
  const choice = { ids, onChange: picked => field.onChange({ type, ids: picked }) };
  const tags = useTags();
  const diagnoses = useDiagnoses();
  return (
    <FieldFrame label={t('audiences.title')} error={fieldState.error}>
      <ChoiceChips
        label={t('audiences.title')}
        options={optionsFrom(AUDIENCE_TYPES, 'audiences.types')}
        value={type}
        onChange={picked => picked !== type && field.onChange({ type: picked, ids: [] })}
      />
      {type === 'tag' && (
        <GroupChoice label={t('tags.tags')} query={tags} toOptions={tagOptions} {...choice} />
      )}
      {type === 'diagnosis' && (
        <GroupChoice
          label={t('tags.diagnoses')}
          query={diagnoses}
          toOptions={diagnosisOptions}
          {...choice}
        />
      )}
      {type === 'list' && <PatientChoice {...choice} />}
    </FieldFrame>
  );
}
