import { useTranslation } from 'react-i18next';
import { SAVED_TITLE_LIMIT, savedNoticeSchema } from 'rules/schemas/broadcasts.js';
import { useDeleteSavedNotice, useSaveNotice } from '../../hooks/broadcasts/useSavedNotices';
import { useClientId } from '../../hooks/common/useClientId';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useUploadImage } from '../../hooks/images/useImages';
import { confirmDelete, confirmDiscard, toast } from '../../services/feedback';
import { Button, Sheet } from '../common';
import { FormActions, SwitchField, TextField } from '../forms';
import { ImageField } from '../images/ImageField';
import { NoticeTextField } from './NoticeTextField';

/** A sheet that keeps `notice` for reuse or, if it has a title already, changes or deletes it. */
export function SavedNoticeForm({ notice, onClose }) {
  const { t } = useTranslation();
  const { title = '', text, imageUrl, asksConfirmation } = notice;
  const isNew = !title;
  const newId = useClientId();
  const form = useSchemaForm(savedNoticeSchema, {
    id: isNew ? newId : notice.id,
    title,
    text,
    imageUrl,
    asksConfirmation,
  });
  const { isDirty } = form.formState;
  const upload = useUploadImage();
  const { attempt } = useSaveNotice(isNew);
  const deletion = useDeleteSavedNotice();

  const save = form.submitWith(async values => {
    await attempt(values);
    toast(t('common.saved'));
    onClose();
  });

  async function close() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  async function remove() {
    if (!(await confirmDelete(t('broadcasts.saved.deleteTitle', { title })))) return;
    await deletion.run(notice.id);
    onClose();
  }

  return (
    <Sheet
      title={t(isNew ? 'broadcasts.saved.keep' : 'broadcasts.saved.edit')}
      onClose={close}
      footer={
        <FormActions
          form={form}
          label={t('common.save')}
          disabled={upload.isPending}
          onPress={save}
        />
      }
    >
      <TextField
        form={form}
        name="title"
        label={t('broadcasts.saved.name')}
        hint={t('broadcasts.saved.nameHint')}
        limit={SAVED_TITLE_LIMIT}
        autoFocus={isNew}
      />
      <NoticeTextField form={form} />
      <ImageField form={form} name="imageUrl" label={t('images.picture')} upload={upload} />
      <SwitchField form={form} name="asksConfirmation" label={t('broadcasts.asksConfirmation')} />
      {!isNew && (
        <Button
          mode="text"
          isDangerous
          icon="trash-can-outline"
          label={t('common.delete')}
          isBusy={deletion.isPending}
          onPress={remove}
        />
      )}
    </Sheet>
  );
}
