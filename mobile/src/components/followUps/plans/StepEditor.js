import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OFFSET_UNITS } from 'rules/followUps/dueDates.js';
import { optionsFrom } from '../../../i18n/format';
import { Card, Chip, ChipGroup, ChoiceChips, IconButton, Sheet } from '../../common';
import { ChoiceField, FieldFrame, TextField } from '../../forms';

/** `forms` are the {value, label} options for its template. */
export function StepEditor({ form, index, forms, onRemove }) {
  const { t } = useTranslation();
  const at = field => `steps.${index}.${field}`;
  const { field, fieldState } = useController({ control: form.control, name: at('templateId') });
  const [isPicking, setIsPicking] = useState(false);
  const title = t('followUps.plans.step', { number: index + 1 });

  function pick(templateId) {
    field.onChange(templateId);
    setIsPicking(false);
  }

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      action={
        <IconButton
          label={t('followUps.plans.removeStep')}
          icon="trash-can-outline"
          color="danger"
          disabled={!onRemove}
          onPress={onRemove}
        />
      }
    >
      <FieldFrame error={fieldState.error}>
        <ChipGroup>
          <Chip
            icon="clipboard-text-outline"
            label={
              forms.find(({ value }) => value === field.value)?.label ??
              t('followUps.plans.pickForm')
            }
            onPress={() => setIsPicking(true)}
          />
        </ChipGroup>
      </FieldFrame>
      <TextField
        form={form}
        name={at('offset')}
        label={t('followUps.plans.offset')}
        inputMode="numeric"
      />
      <ChoiceField
        form={form}
        name={at('unit')}
        options={optionsFrom(OFFSET_UNITS, 'followUps.plans.units')}
      />
      {isPicking && (
        <Sheet title={t('followUps.plans.pickForm')} onClose={() => setIsPicking(false)}>
          <ChoiceChips
            label={t('followUps.template')}
            options={forms}
            value={field.value}
            onChange={pick}
          />
        </Sheet>
      )}
    </Card>
  );
}
