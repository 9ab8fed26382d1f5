import { useTranslation } from 'react-i18next';
import { tagSchema } from 'rules/schemas/tags.js';
import { useClientId } from '../../hooks/common/useClientId';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useCreateTag } from '../../hooks/tags/useTags';
import { Sheet } from '../common';
import { FormActions, TextField } from '../forms';

export function TagSheet({ onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(tagSchema, { id: useClientId(), name: '' });
  const { attempt } = useCreateTag();
  const save = form.submitWith(async values => {
    onSaved(await attempt(values));
    onClose();
  });
  return (
    <Sheet
      title={t('tags.newTag')}
      onClose={onClose}
      footer={<FormActions form={form} label={t('tags.createTag')} onPress={save} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('tags.tagName')}
        autoFocus
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
