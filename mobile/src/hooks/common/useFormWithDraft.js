import cloneDeep from 'lodash/cloneDeep';
import omit from 'lodash/omit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { flushStore } from '../../services/storage/persistence';
import { isSameInput } from './merging';
import { useDraft } from './useDraft';
import { useSchemaForm } from './useSchemaForm';

const differs = (values, base) => !isSameInput(omit(values, 'id'), omit(base, 'id'));

/**
 * A form whose input outlives its screen and a restart, whenever it differs from the values that it
 * started from. The draft keeps those too, as `base`. Without a `key`, nothing is stored.
 */
export function useFormWithDraft(key, schema, defaultValues) {
  const { readDraft, saveDraft } = useDraft(key);
  const [draft, setDraft] = useState(readDraft);
  // The store freezes what it holds, and the form changes what it holds: each gets a copy.
  const [{ base: firstBase = {}, ...firstValues }] = useState(() =>
    cloneDeep(draft ?? { ...defaultValues, base: cloneDeep(defaultValues) }),
  );
  const form = useSchemaForm(schema, firstValues);
  const base = useRef(firstBase);
  const [hasChanges, setHasChanges] = useState(Boolean(draft));
  const isDiscarded = useRef(false);
  const { watch, reset, getValues } = form;

  const store = useCallback(
    isKept => {
      if (!key || isDiscarded.current) return;
      saveDraft(isKept ? cloneDeep({ ...getValues(), base: base.current }) : null);
    },
    [key, saveDraft, getValues],
  );
  const noteChange = useCallback(() => {
    const isChanged = differs(getValues(), base.current);
    setHasChanges(isChanged);
    store(isChanged);
  }, [getValues, store]);
  useEffect(() => watch(noteChange).unsubscribe, [watch, noteChange]);

  return {
    ...form,
    hasChanges,
    base,
    noteChange,
    isRestored: Boolean(draft),
    /** Saves the values even if nothing was typed. */
    saveDraftNow: () => store(true),
    /** Removes the draft and stops saving it. Resolves once the removal is stored. */
    discardDraft() {
      store(false);
      isDiscarded.current = true;
      return flushStore();
    },
    startOver() {
      base.current = cloneDeep(defaultValues);
      reset(cloneDeep(defaultValues));
      setDraft(undefined);
      noteChange();
    },
  };
}
