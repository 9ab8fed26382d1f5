// The input under a conversation. It owns its text, so that nothing arriving can disturb typing.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MESSAGE_LIMIT } from 'rules/schemas/consultations.js';
import { countCodePoints } from 'rules/text.js';
import { colors, radius, sizes, space, type } from '../../config/theme';
import { useDraft } from '../../hooks/common/useDraft';
import { IconButton, Text } from '../common';

/** `left` holds further buttons, and children go above the input. */
export function Composer({ draftKey, label, onSend, left, children }) {
  const { t } = useTranslation();
  const { readDraft, saveDraft } = useDraft(draftKey);
  const [text, setText] = useState(() => readDraft() ?? '');
  const used = countCodePoints(text.trim());
  const isTooLong = used > MESSAGE_LIMIT;

  const change = typed => {
    setText(typed);
    saveDraft(typed);
  };
  const send = () => {
    onSend(text.trim());
    change('');
  };

  return (
    <View style={styles.composer}>
      {children}
      {isTooLong && (
        <Text variant="detail" color="danger" role="alert">
          {t('common.characters', { used, max: MESSAGE_LIMIT })}
        </Text>
      )}
      <View style={styles.row}>
        {left}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={change}
          multiline
          style={styles.input}
        />
        <IconButton
          label={t('chat.send')}
          icon="send"
          isFilled
          disabled={used === 0 || isTooLong}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: sizes.line,
    borderTopColor: colors.sand,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    maxHeight: sizes.textArea,
    paddingHorizontal: space.md,
    paddingVertical: space.smd,
    color: colors.text,
    backgroundColor: colors.page,
    borderRadius: radius.sheet,
    outlineColor: colors.primary,
  },
});
