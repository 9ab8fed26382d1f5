import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OPTION_LIMIT } from 'rules/schemas/templates.js';
import { withOption, withoutOption } from '../../../hooks/followUps/editableQuestions';
import { Button, IconButton } from '../../common';
import { FieldFrame, TextField } from '../../forms';

/** `onEdit` takes a function from the question to its edited form. */
export function OptionFields({ form, at, optionKeys, onEdit }) {
  const { t } = useTranslation();
  const { fieldState } = useController({ control: form.control, name: at('options') });
  return (
    <FieldFrame label={t('followUps.editor.options')} error={fieldState.error}>
      {optionKeys.map((key, index) => {
        const label = t('followUps.editor.option', { number: index + 1 });
        return (
          <TextField
            key={`${key} ${index}`}
            form={form}
            name={at(`options.${index}`)}
            label={label}
            hidesLabel
            placeholder={label}
            right={
              <IconButton
                label={t('common.removeNamed', { name: label })}
                icon="close"
                color="muted"
                onPress={() => onEdit(question => withoutOption(question, index))}
              />
            }
          />
        );
      })}
      <Button
        mode="text"
        icon="plus"
        label={t('followUps.editor.addOption')}
        disabled={optionKeys.length >= OPTION_LIMIT}
        onPress={() => onEdit(withOption)}
      />
    </FieldFrame>
  );
}
