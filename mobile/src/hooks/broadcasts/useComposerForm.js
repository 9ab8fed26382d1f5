import { composerSchema } from 'rules/schemas/broadcasts.js';
import { v4 as uuid } from 'uuid';
import { useEditForm } from '../common/useEditForm';

/** The composer's form. Its draft holds the broadcast's id, so a retry after a restart sends once. */
export function useComposerForm({ draftKey, saved, toValues, parts }) {
  const form = useEditForm({
    schema: composerSchema,
    draftKey,
    saved,
    toValues: broadcast => ({ id: broadcast?.id ?? uuid(), ...toValues(broadcast) }),
    parts,
  });
  return { ...form, renewId: () => form.setValue('id', saved?.id ?? uuid()) };
}
