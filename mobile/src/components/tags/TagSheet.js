import { useTranslation } from 'react-i18next';
import { TAG_COLORS, tagSchema } from 'rules/schemas/tags.js';
import { useClientId } from '../../hooks/common/useClientId';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useCreateTag, useTags, useUpdateTag } from '../../hooks/tags/useTags';
import { Sheet } from '../common';
import { FormActions, TextField } from '../forms';
import { TagColorField } from './TagColorField';

/** Edits `tag`, or creates one. */
export function TagSheet({ tag, onSaved, onClose }) {
  const { t } = useTranslation();
  const blank = {
    id: useClientId(),
    name: '',
    color: TAG_COLORS[(useTags().data?.length ?? 0) % TAG_COLORS.length],
  };
  const form = useSchemaForm(tagSchema, tag ?? blank);
  const [creating, updating] = [useCreateTag(), useUpdateTag()];
  const save = form.submitWith(async values => {
    const saved = await (tag ? updating : creating).attempt(values);
    onSaved?.(saved);
    onClose();
  });
  return (
    <Sheet
      title={t(tag ? 'tags.editTag' : 'tags.newTag')}
      onClose={onClose}
      footer={
        <FormActions form={form} label={t(tag ? 'common.save' : 'tags.createTag')} onPress={save} />
      }
    >
      <TextField
        form={form}
        name="name"
        label={t('tags.tagName')}
        autoFocus={!tag}
        onSubmitEditing={save}
      />
      <TagColorField form={form} name="color" />
    </Sheet>
  );
}
