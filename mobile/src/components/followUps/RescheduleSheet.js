import { useTranslation } from 'react-i18next';
import { addDays } from 'rules/calendar.js';
import { DAYS_TO_ANSWER } from 'rules/followUps/dueDates.js';
import { rescheduleSchema } from 'rules/schemas/assignments.js';
import { useCreate } from '../../hooks/common/useCreate';
import { useEditForm } from '../../hooks/common/useEditForm';
import { useSelectionAction } from '../../hooks/followUps/useChasing';
import { studioToday } from '../../store/studioClock';
import { DateField, FormSheet } from '../forms';

export function RescheduleSheet({ ids, dueDate, onClose, onDone = onClose }) {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: rescheduleSchema,
    saved: dueDate && { dueDate },
    toValues: saved => ({
      ids,
      dueDate:
        saved?.dueDate >= studioToday() ? saved.dueDate : addDays(studioToday(), DAYS_TO_ANSWER),
    }),
    parts: { dueDate: { label: t('followUps.reschedule.date') } },
  });
  const reschedule = useCreate(useSelectionAction('reschedule').attempt, tried =>
    tried.createAnew(),
  );
  const save = form.submitWith(values => reschedule(values).then(() => onDone()));
  return (
    <FormSheet
      title={t('followUps.reschedule.question', { count: ids.length })}
      onClose={onClose}
      form={form}
      label={t('followUps.reschedule.label')}
      onSave={save}
    >
      <DateField
        form={form}
        name="dueDate"
        label={t('followUps.reschedule.date')}
        hint={t('followUps.reschedule.hint')}
      />
    </FormSheet>
  );
}
