import map from 'lodash/map';
import { filingSchema } from 'rules/schemas/consultations.js';
import { useDraft } from '../common/useDraft';
import { useSchemaForm } from '../common/useSchemaForm';

export const isFileable = ({ kind, isUnsent }) => !isUnsent && ['message', 'note'].includes(kind);

/** The form, with all of `messages` chosen. Its summary is a draft until `saveDraft('')`. */
export function useFilingForm(threadId, messages) {
  const { readDraft, saveDraft } = useDraft(`summary:${threadId}`);
  const form = useSchemaForm(filingSchema, {
    type: 'note',
    summary: readDraft() ?? '',
    messageIds: map(messages, 'id'),
  });
  return { form, saveDraft };
}
