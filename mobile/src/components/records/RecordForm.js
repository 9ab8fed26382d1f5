import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { RECORD_FIELDS, RECORD_TYPES, RHYTHMS } from 'rules/schemas/records.js';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useAttachment } from '../../hooks/records/useAttachment';
import { optionsFrom } from '../../i18n/format';
import { Card, ScreenFooter, ScrollPage } from '../common';
import { ChoiceField, DateField, FormActions, TextField } from '../forms';
import { ImageField } from '../images/ImageField';
import { partsOf } from '../offline/conflictParts';
import { RefusalReason } from '../offline/Refusal';

/** `onSave` gets {values, changedFields, known}, as queueEdit takes them. */
export function RecordForm({ schema, record, onSave }) {
  const { t } = useTranslation();
  const hasSummary = record.origin?.kind === 'consultation';
  const fields = RECORD_FIELDS.filter(field => hasSummary || field !== 'summary');
  const form = useEditForm({
    schema,
    saved: pick({ summary: record.origin?.summary, ...record }, fields),
    parts: partsOf(fields),
  });
  const leave = useLeaveGuard(form.hasChanges);
  const save = form.submitWith(async (values, _patch, { changedFields, latest }) => {
    await onSave({ values, changedFields, known: latest });
    leave();
  });
  const attachment = useAttachment();
  return (
    <>
      <ScrollPage>
        {record.refusedEdit && <RefusalReason edit={record.refusedEdit} />}
        <Card gap="md">
          {hasSummary && (
            <TextField form={form} name="summary" label={t('consultations.summary')} multiline />
          )}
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
