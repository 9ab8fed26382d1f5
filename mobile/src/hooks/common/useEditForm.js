// A form over something that a colleague may be changing too.
import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import identity from 'lodash/identity';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import set from 'lodash/set';
import without from 'lodash/without';
import { useEffect, useRef, useState } from 'react';
import { CONFLICT, haveSameItems, isSameInput, mergePart } from './merging';
import { useFormWithDraft } from './useFormWithDraft';

/**
 * `saved` is the thing as now known, and `toValues` makes the form's values of it. `parts` has, by
 * field, {label, show?, isSet?, sentAs?}: `show` gives a value as text or an element, and `sentAs`
 * is the field's name in a request.
 *
 * Untouched parts follow `saved`. Where both changed one, FormActions shows both before anything is
 * sent. `submitWith(save)` calls `save(values, patch, {changedFields, latest, track})`, where `patch`
 * holds only what the user changed, and as `seen` what it replaces. A `save` that leaves the request
 * for later passes it through `track(request)`.
 */
export function useEditForm({ schema, saved, toValues = identity, parts, draftKey }) {
  const fields = Object.keys(parts);
  const sets = fields.filter(field => parts[field].isSet);
  const form = useFormWithDraft(draftKey, schema, toValues(saved), sets);
  const { base, getValues, setValue } = form;
  const latest = useRef(saved);
  // Each {typed, changedFields} whose answer has not come, so that it may have been saved.
  const unanswered = useRef([]);
  const [choice, setChoice] = useState(null);

  const triesOf = field => unanswered.current.filter(one => one.changedFields.includes(field));

  function show(field, value) {
    const shown = getValues(field);
    if (isSameInput(value, shown)) return;
    // Setting a whole list would draw it anew, and take the focus from the item being typed in.
    if (haveSameItems(shown, value)) value.forEach((item, at) => show(`${field}.${at}`, item));
    else setValue(field, cloneDeep(value));
  }

  function settle(field, theirs, value) {
    set(base.current, field, cloneDeep(theirs ?? null));
    show(field, value);
    form.noteChange();
  }

  /** Whether saving `typed` would give this value, as "8:30" gives "08:30". */
  function savesAs(typed, field, value) {
    const { data } = schema.safeParse(typed);
    return data && isEqual(data, schema.safeParse(set(cloneDeep(typed), field, value)).data);
  }

  function merge(field, mine, theirs) {
    const tries = triesOf(field);
    if (tries.some(({ typed }) => savesAs(typed, field, theirs))) return mine;
    const merged = mergePart({
      base: get(base.current, field),
      mine,
      theirs,
      wasSent: tries.length > 0,
      isSet: parts[field].isSet,
    });
    return merged === CONFLICT && savesAs(getValues(), field, theirs) ? mine : merged;
  }

  /** Takes in what can be merged, and returns the rest. */
  function follow(fresh) {
    latest.current = fresh;
    const values = toValues(fresh);
    return fields.flatMap(field => {
      const [mine, theirs] = [getValues(field), get(values, field)];
      const merged = merge(field, mine, theirs);
      if (merged === CONFLICT) return { ...parts[field], field, mine, theirs };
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

  async function send(save, values, known) {
    const changedFields = fields.filter(
      field =>
        !isSameInput(getValues(field), get(base.current, field)) || triesOf(field).length > 0,
    );
    const typed = cloneDeep(getValues());

    async function track(request) {
      const thisTry = { typed, changedFields };
      const forget = () => (unanswered.current = without(unanswered.current, thisTry));
      unanswered.current.push(thisTry);
      const answer = await request().catch(error => {
        if (!error.isTemporary) forget();
        throw error;
      });
      forget();
      return answer;
    }

    const names = changedFields.map(field => parts[field].sentAs ?? field);
    const patch = { ...pick(values, names), seen: known && pick(known, names) };
    try {
      await track(async () => save(values, patch, { changedFields, latest: known, track }));
    } catch (error) {
      if (!error.theirs || isEqual(error.theirs, known)) throw error;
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
