import { useTranslation } from 'react-i18next';
import { TAG_COLORS, tagSchema } from 'rules/schemas/tags.js';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useSaveTag, useTags } from '../../hooks/tags/useTags';
import { FormSheet, TextField } from '../forms';
import { describeColor, TagColorField } from './TagColorField';

/** Edits `tag`, or creates one. */
export function TagSheet({ tag, onSaved, onClose }) {
  const { t } = useTranslation();
  const tags = useTags().data ?? [];
  const blank = { name: '', color: TAG_COLORS[tags.length % TAG_COLORS.length] };
  const form = useEditForm({
    schema: tagSchema,
    saved: tags.find(({ id }) => id === tag?.id) ?? tag,
    toValues: ({ name, color } = blank) => ({ name, color }),
    parts: {
      name: { label: t('tags.tagName') },
      color: { label: t('tags.color'), show: describeColor },
    },
  });
  const saveTag = useSaveTag(tag?.id);
  const save = form.submitWith(async (values, patch) => {
    const saved = await saveTag(values, patch);
    onSaved?.(saved);
    onClose();
  });
  return (
    <FormSheet
      title={t(tag ? 'tags.editTag' : 'tags.newTag')}
      form={form}
      label={t(tag ? 'common.save' : 'tags.createTag')}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('tags.tagName')}
        autoFocus={!tag}
        onSubmitEditing={save}
      />
      <TagColorField form={form} name="color" />
    </FormSheet>
  );
}
