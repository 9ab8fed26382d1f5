import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { RECORD_TYPES, recordFormSchema, RHYTHMS } from 'rules/schemas/records.js';
import { useEditForm } from '../../hooks/offline/useEditForm';
import { useAttachment } from '../../hooks/records/useAttachment';
import { optionsFrom } from '../../i18n/format';
import { Card, ScreenFooter, ScrollPage } from '../common';
import { ChoiceField, DateField, FormActions, TextField } from '../forms';
import { ImageField } from '../images/ImageField';
import { RefusalReason } from '../offline/Refusal';

const FIELDS = Object.keys(recordFormSchema.shape);

export function RecordForm({ record, onSave }) {
  const { t } = useTranslation();
  const { form, save } = useEditForm(recordFormSchema, pick(record, FIELDS), onSave);
  const attachment = useAttachment();
  return (
    <>
      <ScrollPage>
        {record.refusedEdit && <RefusalReason edit={record.refusedEdit} />}
        <Card gap="md">
          <DateField form={form} name="date" label={t('records.date')} />
          <ChoiceField
            form={form}
            name="type"
            label={t('records.type')}
            options={optionsFrom(RECORD_TYPES, 'records.types')}
          />
          <ChoiceField
            form={form}
            name="rhythm"
            label={t('records.rhythm')}
            isOptional
            options={optionsFrom(RHYTHMS, 'records.rhythms')}
          />
          <TextField form={form} name="symptoms" label={t('records.symptoms')} multiline />
          <TextField form={form} name="medications" label={t('records.medications')} multiline />
          <ImageField
            form={form}
            name="attachmentUrl"
            label={t('records.attachment')}
            upload={attachment}
          />
        </Card>
      </ScrollPage>
      <ScreenFooter>
        <FormActions
          form={form}
          hasLongForm
          label={t('common.save')}
          disabled={attachment.isPending}
          onPress={save}
        />
      </ScreenFooter>
    </>
  );
}
