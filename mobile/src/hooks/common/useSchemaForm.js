import { zodResolver } from '@hookform/resolvers/zod';
import i18next from 'i18next';
import { useForm } from 'react-hook-form';
import { explainIssue } from 'rules/problems/index.js';
import { errorMessage } from '../../i18n/errors';
import { haptics } from '../../services/device/haptics';

/**
 * A form checked by the same schema as its route. `submitWith(save)` makes the button's handler:
 * `save` gets clean values, and whatever it throws is shown by its field or in FormActions.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => explainIssue(issue, i18next.language) }),
  });

  function showRefusal(error) {
    haptics.error();
    const fields = Object.entries(error.fields ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    fields.forEach(([name, text]) =>
      form.setError(name, { message: error.code === 'invalid' ? text : errorMessage(error) }),
    );
    if (fields.length === 0) form.setError('root', { message: errorMessage(error) });
  }

  const submitWith = save =>
    form.handleSubmit(async values => {
      try {
        await save(values);
      } catch (error) {
        showRefusal(error);
      }
    }, haptics.error);

  return { ...form, submitWith };
}
