// What "File to record" and closing both ask for.
import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { RECORD_TYPES } from 'rules/schemas/records.js';
import { opacity, sizes, space } from '../../config/theme';
import { optionsFrom } from '../../i18n/format';
import { Checkbox, Fill } from '../common';
import { ChoiceField, FieldFrame, TextField } from '../forms';
import { QuotedMessage } from './QuotedMessage';

export function FilingFields({ filing: { form, saveDraft }, messages }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'messageIds' });
  return (
    <>
      <TextField
        form={form}
        name="summary"
        label={t('consultations.summary')}
        multiline
        onTyped={saveDraft}
      />
      <ChoiceField
        form={form}
        name="type"
        label={t('records.type')}
        options={optionsFrom(RECORD_TYPES, 'records.types')}
      />
      <FieldFrame label={t('consultations.messagesToFile')} error={fieldState.error}>
        {messages.map(message => (
          <Pressable
            key={message.id}
            role="checkbox"
            aria-checked={field.value.includes(message.id)}
            onPress={() => field.onChange(xor(field.value, [message.id]))}
            style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
          >
            <Checkbox isChecked={field.value.includes(message.id)} />
            <Fill>
              <QuotedMessage message={message} numberOfLines={2} />
            </Fill>
          </Pressable>
        ))}
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.smd,
    paddingVertical: space.xs,
  },
  pressed: { opacity: opacity.disabled },
});
