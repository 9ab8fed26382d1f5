import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { SAVED_TITLE_LIMIT, savedNoticeSchema } from 'rules/schemas/broadcasts.js';
import { useDeleteSavedNotice, useSaveNotice } from '../../hooks/broadcasts/useSavedNotices';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useUploadImage } from '../../hooks/images/useImages';
import { confirmDelete, toast } from '../../services/feedback';
import { Button } from '../common';
import { FormSheet, SwitchField, TextField } from '../forms';
import { ImageField } from '../images/ImageField';
import { contentParts } from './noticeParts';
import { NoticeTextField } from './NoticeTextField';

/** A sheet that keeps `notice` for reuse or, if it has a title already, changes or deletes it. */
export function SavedNoticeForm({ notice, onClose }) {
  const { t } = useTranslation();
  const { title } = notice;
  const saved = title ? notice : undefined;
  const isNew = !saved;
  const parts = { title: { label: t('broadcasts.saved.name') }, ...contentParts() };
  const form = useEditForm({
    schema: savedNoticeSchema,
    saved,
    toValues: (source = notice) => ({ title: '', ...pick(source, Object.keys(parts)) }),
    parts,
  });
  const upload = useUploadImage();
  const saveNotice = useSaveNotice(saved?.id);
  const deletion = useDeleteSavedNotice();

  const save = form.submitWith(async (values, patch) => {
    await saveNotice(values, patch);
    toast(t('common.saved'));
    onClose();
  });

  async function remove() {
    if (!(await confirmDelete(t('broadcasts.saved.deleteTitle', { title })))) return;
    await deletion.run(notice.id);
    onClose();
  }

  return (
    <FormSheet
      title={t(isNew ? 'broadcasts.saved.keep' : 'broadcasts.saved.edit')}
      form={form}
      hasChanges={form.hasChanges || upload.isPending}
      disabled={upload.isPending}
      onSave={save}
      onClose={onClose}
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
    </FormSheet>
  );
}
