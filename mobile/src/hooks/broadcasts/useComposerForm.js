import isEqual from 'lodash/isEqual';
import { composerSchema } from 'rules/schemas/broadcasts.js';
import { v4 as uuid } from 'uuid';
import { useFormWithDraft } from '../common/useFormWithDraft';

const isSameButForId = (values, other) => isEqual({ ...values, id: other.id }, other);

/** The composer's form. Its draft holds the broadcast's id, so a retry after a restart sends once. */
export function useComposerForm(draftKey, start) {
  const draft = useFormWithDraft(
    draftKey,
    composerSchema,
    { id: uuid(), ...start },
    isSameButForId,
  );
  const renewId = () => draft.form.setValue('id', start.id ?? uuid());
  return {
    ...draft,
    renewId,
    startOver() {
      draft.startOver();
      renewId();
    },
  };
}
