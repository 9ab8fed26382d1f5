import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useEffect, useRef, useState } from 'react';
import { flushStore } from '../../services/storage/persistence';
import { useDraft } from './useDraft';
import { useSchemaForm } from './useSchemaForm';

/**
 * A form whose input outlives its screen and a restart, whenever it differs from `defaultValues`.
 * `isSame` must be the same function at every render.
 */
export function useFormWithDraft(key, schema, defaultValues, isSame = isEqual) {
  const { readDraft, saveDraft } = useDraft(key);
  const [untouched] = useState(defaultValues);
  const [draft, setDraft] = useState(readDraft);
  // The store freezes what it holds, and the form changes what it holds: each gets a copy.
  const form = useSchemaForm(schema, cloneDeep(draft ?? untouched));
  const { watch, reset, getValues } = form;
  const watching = useRef(null);

  useEffect(() => {
    watching.current = watch(values =>
      saveDraft(isSame(values, untouched) ? null : cloneDeep(values)),
    );
    return watching.current.unsubscribe;
  }, [watch, saveDraft, isSame, untouched]);

  return {
    form,
    isRestored: Boolean(draft),
    /** Saves the values even if nothing was typed. */
    saveDraftNow: () => saveDraft(cloneDeep(getValues())),
    /** Removes the draft and stops saving it. Resolves once the removal is stored. */
    discardDraft() {
      watching.current.unsubscribe();
      saveDraft(null);
      return flushStore();
    },
    startOver() {
      reset(cloneDeep(untouched));
      setDraft(undefined);
      saveDraft(null);
    },
  };
}
