import { useTranslation } from 'react-i18next';
import { MESSAGE_LIMIT } from 'rules/schemas/consultations.js';
import { quickReplySchema } from 'rules/schemas/quickReplies.js';
import { useClientId } from '../../hooks/common/useClientId';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useDeleteQuickReply, useSaveQuickReply } from '../../hooks/quickReplies/useQuickReplies';
import { confirmDelete, confirmDiscard } from '../../services/feedback';
import { Button, Row, Sheet } from '../common';
import { FormActions, TextField } from '../forms';

/** Edits a quick reply, or adds one that has no id yet. */
export function QuickReplySheet({ reply: { id, title = '', text = '' }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(quickReplySchema, { id: useClientId(), title, text });
  const { isDirty } = form.formState;
  const saving = useSaveQuickReply(id);
  const deleting = useDeleteQuickReply();
  const save = form.submitWith(values => saving.attempt(values).then(onClose));

  async function leave() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  async function remove() {
    if (!(await confirmDelete(t('quickReplies.deleteTitle', { title })))) return;
    onClose();
    deleting.run(id);
  }
  const addName = () =>
    form.setValue('text', form.getValues('text') + t('quickReplies.namePlaceholder'), {
      shouldDirty: true,
    });

  return (
    <Sheet
      title={t(id ? 'quickReplies.edit' : 'quickReplies.add')}
      onClose={leave}
      footer={<FormActions form={form} label={t('common.save')} onPress={save} />}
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
    </Sheet>
  );
}
