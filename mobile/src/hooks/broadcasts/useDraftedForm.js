import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useEffect, useRef, useState } from 'react';
import { composerSchema } from 'rules/schemas/broadcasts.js';
import { v4 as uuid } from 'uuid';
import { useDraft } from '../common/useDraft';
import { useSchemaForm } from '../common/useSchemaForm';

/**
 * The composer's form, kept as a draft whenever it differs from `start`. The draft holds the
 * broadcast's id, so that even a retry after a restart sends once.
 */
export function useDraftedForm(draftKey, start) {
  const { readDraft, saveDraft } = useDraft(draftKey);
  const [blank] = useState(() => ({ id: uuid(), ...start }));
  const [restored, setRestored] = useState(readDraft);
  const form = useSchemaForm(composerSchema, restored ?? blank);
  const { subscribe, getValues } = form;
  const stopKeeping = useRef(null);

  useEffect(() => {
    const keep = () => {
      const values = getValues();

      const isUntouched = isEqual({ ...values, id: blank.id }, blank);
      // A copy, since the store freezes what it is given and the form changes its own in place.
      saveDraft(isUntouched ? null : cloneDeep(values));
    };
    stopKeeping.current = subscribe({ formState: { values: true }, callback: keep });
    return stopKeeping.current;
  }, [subscribe, getValues, saveDraft, blank]);

  return {
    form,
    isRestored: Boolean(restored),
    renewId: () => form.setValue('id', uuid()),
    /** Before a send, which must find its id again even if nothing was typed. */
    keepDraft: () => saveDraft(cloneDeep(getValues())),
    dropDraft() {
      stopKeeping.current();
      saveDraft(null);
    },
    startOver() {
      form.reset({ id: uuid(), ...start });
      saveDraft(null);
      setRestored(null);
    },
  };
}
