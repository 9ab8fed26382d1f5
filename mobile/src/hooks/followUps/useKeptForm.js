import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useDraft } from '../common/useDraft';
import { useSchemaForm } from '../common/useSchemaForm';

/**
 * A form whose input outlives its screen and a restart. `forget` is for after a save, and
 * `startOver` also empties the form.
 */
export function useKeptForm(key, schema, defaultValues) {
  const { readDraft, saveDraft } = useDraft(key);
  const [untouched] = useState(defaultValues);
  const [draft, setDraft] = useState(readDraft);
  // The store freezes what it holds, and the form changes what it holds: each gets a copy.
  const form = useSchemaForm(schema, cloneDeep(draft ?? untouched));
  const { watch, reset } = form;

  useEffect(
    () =>
      watch(values => saveDraft(isEqual(values, untouched) ? null : cloneDeep(values))).unsubscribe,
    [watch, saveDraft, untouched],
  );

  return {
    form,
    isRestored: Boolean(draft),
    forget: () => saveDraft(null),
    startOver() {
      reset(cloneDeep(untouched));
      setDraft(undefined);
      saveDraft(null);
    },
  };
}
