import { useTranslation } from 'react-i18next';
import { MESSAGE_LIMIT } from 'rules/schemas/consultations.js';
import { quickReplySchema } from 'rules/schemas/quickReplies.js';
import { useEditForm } from '../../hooks/common/useEditForm';
import {
  useDeleteQuickReply,
  useQuickReplies,
  useSaveQuickReply,
} from '../../hooks/quickReplies/useQuickReplies';
import { confirmDelete } from '../../services/feedback';
import { Button, Row } from '../common';
import { FormSheet, TextField } from '../forms';

/** Edits a quick reply, or adds one that has no id yet. */
export function QuickReplySheet({ reply, onClose }) {
  const { t } = useTranslation();
  const { id, title } = reply;
  const form = useEditForm({
    schema: quickReplySchema,
    saved: useQuickReplies().data?.find(one => one.id === id) ?? (id && reply),
    toValues: saved => ({ title: saved?.title ?? '', text: saved?.text ?? '' }),
    parts: { title: { label: t('quickReplies.name') }, text: { label: t('quickReplies.text') } },
  });
  const saveReply = useSaveQuickReply(id);
  const deleting = useDeleteQuickReply();
  const save = form.submitWith((values, patch) => saveReply(values, patch).then(onClose));

  async function remove() {
    if (!(await confirmDelete(t('quickReplies.deleteTitle', { title })))) return;
    onClose();
    deleting.run(id);
  }
  const addName = () =>
    form.setValue('text', form.getValues('text') + t('quickReplies.namePlaceholder'));

  return (
    <FormSheet
      title={t(id ? 'quickReplies.edit' : 'quickReplies.add')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('quickReplies.name')} />
      <TextField
        form={form}
        name="text"
        label={t('quickReplies.text')}
        hint={t('quickReplies.textHint')}
        limit={MESSAGE_LIMIT}
        multiline
      />
      <Row wraps>
        <Button mode="outlined" grows label={t('quickReplies.addName')} onPress={addName} />
        {id && <Button mode="outlined" isDangerous label={t('common.delete')} onPress={remove} />}
      </Row>
    </FormSheet>
  );
}
