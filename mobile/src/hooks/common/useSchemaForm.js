import { zodResolver } from '@hookform/resolvers/zod';
import i18next from 'i18next';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { explainIssue } from 'rules/problems/index.js';
import { errorMessage } from '../../i18n/errors';
import { haptics } from '../../services/device/haptics';
import { revealProblems } from './useProblemScroll';

function pointOutProblems() {
  haptics.error();
  revealProblems();
}

/**
 * A form checked by the same schema as its route. `submitWith(save)` makes the button's handler:
 * `save` gets clean values, and whatever it throws is shown by its field or in FormActions.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => explainIssue(issue, i18next.language) }),
  });
  const { watch, getFieldState, trigger } = form;

  // A problem can be mended in another field than the one that shows it.
  useEffect(() => {
    function recheck(values) {
      const marked = Object.keys(values).filter(name => {
        const { error } = getFieldState(name);
        return error && error.type !== 'refusal';
      });
      if (marked.length > 0) trigger(marked);
    }
    return watch(recheck).unsubscribe;
  }, [watch, getFieldState, trigger]);

  function showRefusal(error) {
    const fields = Object.entries(error.fields ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    fields.forEach(([name, text]) =>
      form.setError(name, {
        type: 'refusal',
        message: error.code === 'invalid' ? text : errorMessage(error),
      }),
    );
    if (fields.length === 0) form.setError('root', { message: errorMessage(error) });
    pointOutProblems();
  }

  const submitWith = save =>
    form.handleSubmit(async values => {
      try {
        await save(values);
      } catch (error) {
        showRefusal(error);
      }
    }, pointOutProblems);

  return { ...form, submitWith, hasChanges: form.formState.isDirty };
}
