import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTags } from '../../hooks/tags/useTags';
import { Chip, ChipGroup } from '../common';
import { FieldFrame } from '../forms';
import { tagOptions } from '../patients/groupOptions';
import { TagSheet } from './TagSheet';

export function TagsField({ form, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isCreating, setIsCreating] = useState(false);
  return (
    <FieldFrame label={t('tags.tags')} error={fieldState.error}>
      <ChipGroup>
        {tagOptions(useTags().data).map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            role="checkbox"
            isSelected={field.value.includes(value)}
            onPress={() => field.onChange(xor(field.value, [value]))}
          />
        ))}
        <Chip icon="plus" label={t('tags.newTag')} onPress={() => setIsCreating(true)} />
      </ChipGroup>
      {isCreating && (
        <TagSheet
          onSaved={({ id }) => field.onChange(union(field.value, [id]))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </FieldFrame>
  );
}
