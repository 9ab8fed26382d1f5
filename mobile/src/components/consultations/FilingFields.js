// What "File to record" and closing both ask for.
import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { filingSchema } from 'rules/schemas/consultations.js';
import { RECORD_TYPES } from 'rules/schemas/records.js';
import { sizes, space } from '../../config/theme';
import { useClientId } from '../../hooks/common/useClientId';
import { useDraft } from '../../hooks/common/useDraft';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { optionsFrom } from '../../i18n/format';
import { Fill, Icon } from '../common';
import { ChoiceField, FieldFrame, TextField } from '../forms';
import { QuotedMessage } from './QuotedMessage';

export const isFileable = ({ kind, isUnsent }) => !isUnsent && ['message', 'note'].includes(kind);

export const checkboxIcon = isChecked => (isChecked ? 'checkbox-marked' : 'checkbox-blank-outline');

/** The form, with all of `messages` chosen. Its summary is a draft until `saveDraft('')`. */
export function useFilingForm(threadId, messages) {
  const { readDraft, saveDraft } = useDraft(`summary:${threadId}`);
  const form = useSchemaForm(filingSchema, {
    id: useClientId(),
    type: 'note',
    summary: readDraft() ?? '',
    messageIds: messages.map(({ id }) => id),
  });
  return { form, saveDraft };
}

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
            style={styles.choice}
          >
            <Icon name={checkboxIcon(field.value.includes(message.id))} color="primary" />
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
});
