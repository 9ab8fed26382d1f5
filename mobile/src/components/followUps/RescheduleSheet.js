import { useTranslation } from 'react-i18next';
import { addDays } from 'rules/calendar.js';
import { DAYS_TO_ANSWER } from 'rules/followUps/dueDates.js';
import { rescheduleSchema } from 'rules/schemas/assignments.js';
import { useClientId } from '../../hooks/common/useClientId';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useSelectionAction } from '../../hooks/followUps/useChasing';
import { studioToday } from '../../store/studioClock';
import { Sheet } from '../common';
import { DateField, FormActions } from '../forms';

export function RescheduleSheet({ ids, dueDate, onClose, onDone = onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(rescheduleSchema, {
    id: useClientId(),
    ids,
    dueDate: dueDate >= studioToday() ? dueDate : addDays(studioToday(), DAYS_TO_ANSWER),
  });
  const { attempt } = useSelectionAction('reschedule');
  const save = form.submitWith(values => attempt(values).then(() => onDone()));
  return (
    <Sheet
      title={t('followUps.reschedule.question', { count: ids.length })}
      onClose={onClose}
      footer={<FormActions form={form} label={t('followUps.reschedule.label')} onPress={save} />}
    >
      <DateField
        form={form}
        name="dueDate"
        label={t('followUps.reschedule.date')}
        hint={t('followUps.reschedule.hint')}
      />
    </Sheet>
  );
}
