import { useTranslation } from 'react-i18next';
import { reviewSchema } from 'rules/schemas/assignments.js';
import { useCreate } from '../../../hooks/common/useCreate';
import { useLeaveGuard } from '../../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { useAssignmentAction } from '../../../hooks/followUps/useAssignments';
import { toast } from '../../../services/feedback';
import { ScreenFooter } from '../../common';
import { FormActions, TextField } from '../../forms';

/** Stays while a note is being typed, even if a colleague has just reviewed the form. */
export function ReviewBar({ assignment: { id, revision, needsReview } }) {
  const { t } = useTranslation();
  const form = useSchemaForm(reviewSchema, { note: '' });
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const review = useCreate(useAssignmentAction(id, 'review').attempt);
  const save = form.submitWith(async values => {
    await review(values, { revision });
    toast(t('followUps.review.done'));
    leave();
  });
  if (!needsReview && !isDirty) return null;
  return (
    <ScreenFooter>
      <TextField
        form={form}
        name="note"
        hidesLabel
        label={t('followUps.review.note')}
        placeholder={t('followUps.review.note')}
      />
      <FormActions form={form} icon="check" label={t('followUps.review.label')} onPress={save} />
    </ScreenFooter>
  );
}
