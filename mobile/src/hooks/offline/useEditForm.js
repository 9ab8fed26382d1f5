// Superseded by hooks/common/useEditForm: move the two callers there and delete this file.
import isEqual from 'lodash/isEqual';
import { useEffect, useRef } from 'react';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';

/**
 * A form over `values` that may have come from the cache: fields that the user has not touched
 * follow fresher ones. `onSave(values, changedFields)` may resolve with where to go next, or with
 * false to stay; otherwise the screen goes back.
 */
export function useEditForm(schema, values, onSave) {
  const form = useSchemaForm(schema, values);
  const { isDirty, dirtyFields } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const base = useRef(values);
  const { reset } = form;

  useEffect(() => {
    if (isEqual(base.current, values)) return;
    base.current = values;
    reset(values, { keepDirtyValues: true, keepErrors: true });
  }, [reset, values]);

  const save = form.submitWith(async clean => {
    const typed = form.getValues();
    const changedFields = Object.keys(dirtyFields).filter(
      field => !isEqual(typed[field], base.current[field]),
    );
    const next = await onSave(clean, changedFields);
    if (next !== false) leave(next);
  });
  return { form, save };
}
