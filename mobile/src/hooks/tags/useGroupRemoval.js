import { useTranslation } from 'react-i18next';
import { SUBJECTS } from 'rules/subjects.js';
import { useAction } from '../common/useAction';
import { useDeletion } from '../common/useDeletion';

/** The deletion of tags or of diagnoses, whose `subject` is also the name of their list. */
export function useGroupRemoval(subject, remove) {
  const { t } = useTranslation();
  const { attempt } = useAction(remove, { reloads: [subject, SUBJECTS.patients] });
  return useDeletion(subject, attempt, { unusedHint: t('tags.unused') });
}
