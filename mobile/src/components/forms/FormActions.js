import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack } from '../common';
import { ConflictSheet } from './ConflictSheet';

/** A form's main button, under whatever stopped it. `hasLongForm` also points to errors out of sight. */
export function FormActions({ form, hasLongForm, ...button }) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const hasFieldErrors = hasLongForm && Object.keys(errors).length > 0;
  const problem = errors.root?.message ?? (hasFieldErrors && t('common.checkFields'));
  return (
    <Stack gap="sm">
      {problem && <Banner tone="danger" icon="alert-circle-outline" text={problem} />}
      <Button isBusy={isSubmitting} {...button} />
      {form.choice && <ConflictSheet {...form.choice} />}
    </Stack>
  );
}
