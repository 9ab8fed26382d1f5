import cloneDeep from 'lodash/cloneDeep';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { useCallback, useEffect, useRef, useState } from 'react';
import { flushStore } from '../../services/storage/persistence';
import { isSameInput } from './merging';
import { useDraft } from './useDraft';
import { useSchemaForm } from './useSchemaForm';

const comparable = (values, sets) =>
  mapValues(omit(values, 'id'), (value, field) => (sets.includes(field) ? sortBy(value) : value));

/**
 * A form whose input outlives its screen and a restart, whenever it differs from the values that it
 * started from. The draft keeps those too, as `base`. Without a `key`, nothing is stored.
 * `sets` names the lists whose order means nothing.
 */
export function useFormWithDraft(key, schema, defaultValues, sets = []) {
  const { readDraft, saveDraft } = useDraft(key);
  const [draft, setDraft] = useState(readDraft);
  // The store freezes what it holds, and the form changes what it holds: each gets a copy.
  const [{ base: firstBase = {}, ...firstValues }] = useState(() =>
    cloneDeep(draft ?? { ...defaultValues, base: cloneDeep(defaultValues) }),
  );
  const form = useSchemaForm(schema, firstValues);
  const base = useRef(firstBase);
  const [hasChanges, setHasChanges] = useState(Boolean(draft));
  const [unordered] = useState(sets);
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
    const isChanged = !isSameInput(
      comparable(getValues(), unordered),
      comparable(base.current, unordered),
    );
    setHasChanges(isChanged);
    store(isChanged);
  }, [getValues, store, unordered]);
  useEffect(() => watch(noteChange).unsubscribe, [watch, noteChange]);

  return {
    ...form,
    hasChanges,
    base,
    noteChange,
    isRestored: Boolean(draft),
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
