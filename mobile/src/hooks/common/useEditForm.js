// A form over something that a colleague may be changing too.
import cloneDeep from 'lodash/cloneDeep';
import difference from 'lodash/difference';
import get from 'lodash/get';
import identity from 'lodash/identity';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import set from 'lodash/set';
import { useEffect, useRef, useState } from 'react';
import { CONFLICT, isSameInput, mergePart } from './merging';
import { useFormWithDraft } from './useFormWithDraft';

/**
 * `saved` is the thing as now known, and `toValues` makes the form's values of it. `parts` has, by
 * field, {label, show?, isSet?, sentAs?}: `show` gives a value as text or an element, and `sentAs`
 * is the field's name in a request.
 *
 * Untouched parts follow `saved`. Where both changed one, FormActions shows both before anything is
 * sent. `submitWith(save)` calls `save(values, patch, {changedFields, base, latest})`, where `patch`
 * holds only what the user changed, and as `seen` what it replaces.
 */
export function useEditForm({ schema, saved, toValues = identity, parts, draftKey }) {
  const form = useFormWithDraft(draftKey, schema, toValues(saved));
  const { base, getValues, setValue } = form;
  const latest = useRef(saved);
  const sent = useRef([]);
  const [choice, setChoice] = useState(null);

  function settle(field, theirs, value) {
    set(base.current, field, cloneDeep(theirs ?? null));
    if (!isSameInput(value, getValues(field))) setValue(field, cloneDeep(value));
    form.noteChange();
  }

  /** Takes in what can be merged, and returns the rest. */
  function follow(fresh) {
    latest.current = fresh;
    const values = toValues(fresh);
    return Object.entries(parts).flatMap(([field, part]) => {
      const [mine, theirs] = [getValues(field), get(values, field)];
      const merged = mergePart({
        base: get(base.current, field),
        mine,
        theirs,
        sent: sent.current.filter(one => one.field === field).map(one => one.value),
        isSet: part.isSet,
      });
      if (merged === CONFLICT) return { ...part, field, mine, theirs };
      settle(field, theirs, merged);
      return [];
    });
  }

  const followed = useRef();
  useEffect(() => {
    // A form that creates something has nothing to follow.
    if (!saved || isEqual(followed.current, saved)) return;
    followed.current = saved;
    follow(saved);
  });

  // A save whose answer was lost may have been made, so its fields go again even if put back.
  const isChanged = field =>
    !isSameInput(getValues(field), get(base.current, field)) ||
    sent.current.some(one => one.field === field);

  async function send(save, values, known) {
    const changedFields = Object.keys(parts).filter(isChanged);
    const names = changedFields.map(field => parts[field].sentAs ?? field);
    const tries = changedFields.map(field => ({ field, value: cloneDeep(getValues(field)) }));
    sent.current = [...sent.current, ...tries];
    const patch = { ...pick(values, names), seen: pick(known, names) };
    try {
      await save(values, patch, { changedFields, base: cloneDeep(base.current), latest: known });
    } catch (error) {
      if (!error.theirs || isEqual(error.theirs, known)) throw error;
      sent.current = difference(sent.current, tries);
      await submit(save, error.theirs);
    }
  }

  async function submit(save, known = latest.current) {
    const conflicts = known ? follow(known) : [];
    if (conflicts.length > 0) setChoice({ conflicts, save });
    else await form.submitWith(values => send(save, values, known))();
  }

  return {
    ...form,
    follow,
    submitWith: save => () => submit(save),
    choice: choice && {
      conflicts: choice.conflicts,
      onClose: () => setChoice(null),
      /** `sides` has "mine" or "theirs" for each field. */
      onChosen(sides) {
        choice.conflicts.forEach(one => settle(one.field, one.theirs, one[sides[one.field]]));
        setChoice(null);
        submit(choice.save);
      },
    },
  };
}
