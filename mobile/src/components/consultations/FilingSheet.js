import { useTranslation } from 'react-i18next';
import { useCreate } from '../../hooks/common/useCreate';
import { useFilingForm } from '../../hooks/consultations/useFilingForm';
import { useFileToRecord } from '../../hooks/consultations/useThread';
import { toast } from '../../services/feedback';
import { Sheet } from '../common';
import { FormActions } from '../forms';
import { FilingFields } from './FilingFields';

export function FilingSheet({ consultation: { id, patient }, messages, onFiled, onClose }) {
  const { t } = useTranslation();
  const filing = useFilingForm(id, messages);
  const fileOnce = useCreate(useFileToRecord(id).attempt);
  const file = filing.form.submitWith(async values => {
    await fileOnce(values);
    filing.saveDraft('');
    toast(t('consultations.filed'));
    onFiled();
  });
  return (
    <Sheet
      title={t('consultations.fileFor', { name: patient.name })}
      onClose={onClose}
      footer={
        <FormActions form={filing.form} hasLongForm label={t('common.save')} onPress={file} />
      }
    >
      <FilingFields filing={filing} messages={messages} />
    </Sheet>
  );
}
