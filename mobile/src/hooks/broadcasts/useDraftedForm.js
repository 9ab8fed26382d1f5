import isEqual from 'lodash/isEqual';
import { composerSchema } from 'rules/schemas/broadcasts.js';
import { v4 as uuid } from 'uuid';
import { useKeptForm } from '../common/useKeptForm';

const isSameButForId = (values, other) => isEqual({ ...values, id: other.id }, other);

/** The composer's form. Its draft holds the broadcast's id, so a retry after a restart sends once. */
export function useDraftedForm(draftKey, start) {
  const kept = useKeptForm(draftKey, composerSchema, { id: uuid(), ...start }, isSameButForId);
  const renewId = () => kept.form.setValue('id', start.id ?? uuid());
  return {
    ...kept,
    renewId,
    startOver() {
      kept.startOver();
      renewId();
    },
  };
}
