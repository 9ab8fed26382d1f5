import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { countCodePoints } from 'rules/text.js';
import { colors, radius, sizes, space, type } from '../../config/theme';
import { Row, Text } from '../common';
import { FieldFrame } from './FieldFrame';

/** `limit` shows a counter without cutting the text off. `right` is a button beside the input. */
export function TextField({
  form,
  name,
  label,
  isOptional,
  hint,
  limit,
  right,
  onTyped,
  hidesLabel,
  ...input
}) {
  const { t } = useTranslation();
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const text = String(field.value ?? '');
  const used = limit && countCodePoints(text);
  const counter = limit && (
    <Text variant="detail" color={used > limit ? 'danger' : 'muted'}>
      {t('common.characters', { used, max: limit })}
    </Text>
  );

  return (
    <FieldFrame
      label={hidesLabel ? undefined : label}
      isOptional={isOptional}
      hint={hint}
      error={error}
      counter={counter}
    >
      <Row gap="xs">
        <TextInput
          ref={field.ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={text}
          placeholderTextColor={colors.muted}
          onChangeText={typed => {
            field.onChange(typed);
            onTyped?.(typed);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            isFocused && styles.focused,
            error && styles.invalid,
          ]}
          {...input}
        />
        {right}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.smd,
    paddingVertical: space.sm,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: sizes.line,
    borderColor: colors.outline,
    borderRadius: radius.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
  },
  multiline: { minHeight: sizes.textArea, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, outlineWidth: sizes.line },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});
