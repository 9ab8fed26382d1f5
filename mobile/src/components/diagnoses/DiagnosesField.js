import union from 'lodash/union';
import without from 'lodash/without';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { Chip, ChipGroup } from '../common';
import { FieldFrame } from '../forms';
import { pickByIds } from '../patients/GroupPills';
import { DiagnosisLookup } from './DiagnosisLookup';

export function DiagnosesField({ form, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isLookingUp, setIsLookingUp] = useState(false);
  const add = ({ id }) => {
    field.onChange(union(field.value, [id]));
    setIsLookingUp(false);
  };
  return (
    <FieldFrame label={t('tags.diagnoses')} error={fieldState.error}>
      <ChipGroup>
        {pickByIds(useDiagnoses().data, field.value).map(diagnosis => (
          <Chip
            key={diagnosis.id}
            label={diagnosis.name}
            isRemovable
            onPress={() => field.onChange(without(field.value, diagnosis.id))}
          />
        ))}
        <Chip icon="plus" label={t('tags.addDiagnosis')} onPress={() => setIsLookingUp(true)} />
      </ChipGroup>
      {isLookingUp && <DiagnosisLookup onPick={add} onClose={() => setIsLookingUp(false)} />}
    </FieldFrame>
  );
}
