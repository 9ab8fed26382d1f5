// Picks who a broadcast or a follow-up goes to.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AUDIENCE_TYPES } from 'rules/schemas/audiences.js';
import { optionsFrom } from '../../i18n/format';
import { ChoiceChips, Stack } from '../common';
import { FieldFrame } from '../forms';
import { Exclusions } from './Exclusions';
import { DiagnosisChoice, TagChoice } from './GroupChoices';
import { PatientChoice } from './PatientChoice';

const CHOICES = { tag: TagChoice, diagnosis: DiagnosisChoice, list: PatientChoice };

/** Nobody, unless the screen was opened for one patient: "all" is never assumed. */
export const startingAudience = patientId =>
  patientId ? { type: 'list', ids: [patientId] } : { type: 'tag', ids: [] };

export function AudienceField({ form, name = 'audience', hidesLabel }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const audience = field.value;
  const change = changes => field.onChange({ ...audience, ...changes });
  const Choice = CHOICES[audience.type];
  return (
    <Stack gap="xs">
      <FieldFrame label={hidesLabel ? undefined : t('audiences.title')} error={fieldState.error}>
        <ChoiceChips
          label={t('audiences.title')}
          options={optionsFrom(AUDIENCE_TYPES, 'audiences.types').map(type => ({
            ...type,
            isHalf: true,
          }))}
          value={audience.type}
          onChange={type => type !== audience.type && change({ type, ids: [] })}
        />
        {Choice && <Choice ids={audience.ids} onChange={ids => change({ ids })} />}
      </FieldFrame>
      <Exclusions exclude={audience.exclude} onChange={exclude => change({ exclude })} />
    </Stack>
  );
}
