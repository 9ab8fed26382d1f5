// The input under a conversation. It owns its text, so that nothing arriving can disturb typing.
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MESSAGE_LIMIT } from 'rules/schemas/consultations.js';
import { countCodePoints } from 'rules/text.js';
import { colors, radius, sizes, space, type } from '../../config/theme';
import { useDraft } from '../../hooks/common/useDraft';
import { IconButton, Text } from '../common';

const SEND_BUTTONS = {
  message: { text: 'chat.send', icon: 'send', color: 'primary' },
  note: { text: 'chat.addNote', icon: 'lock', color: 'caution' },
};

/**
 * `left` holds further buttons. Children go above the input, and may be a function of the text.
 * `ref.edit(text => text)` changes what is typed. With `hasAttachments` it can be sent empty.
 */
export function Composer({
  ref,
  draftKey,
  label,
  isNote,
  hasAttachments,
  onSend,
  onTyped,
  left,
  children,
}) {
  const { t } = useTranslation();
  const input = useRef(null);
  const { readDraft, saveDraft } = useDraft(draftKey);
  const [typed, setTyped] = useState({});
  if (typed.draftKey !== draftKey) setTyped({ draftKey, text: readDraft() ?? '' });
  const { text = '' } = typed;
  const used = countCodePoints(text.trim());
  const isTooLong = used > MESSAGE_LIMIT;
  const { text: sendLabel, ...sendButton } = SEND_BUTTONS[isNote ? 'note' : 'message'];

  const change = changed => {
    setTyped({ draftKey, text: changed });
    saveDraft(changed);
    onTyped?.(changed);
  };
  const send = () => {
    onSend(text.trim());
    change('');
  };
  useImperativeHandle(ref, () => ({
    edit(rewrite) {
      change(rewrite(text));
      input.current.focus();
    },
  }));

  return (
    <View style={[styles.composer, isNote && styles.noteComposer]}>
      {typeof children === 'function' ? children(text) : children}
      {isTooLong && (
        <Text variant="detail" color="danger" role="alert">
          {t('common.characters', { used, max: MESSAGE_LIMIT })}
        </Text>
      )}
      <View style={styles.row}>
        {left}
        <View style={[styles.field, isNote && styles.noteField]}>
          {/* A browser's text area does not grow with its text; this unseen copy does. While there
              is no text it is the placeholder, which a long name cannot stretch past one line. */}
          <Text
            aria-hidden
            color="muted"
            numberOfLines={text ? undefined : 1}
            style={[styles.text, Boolean(text) && styles.unseen]}
          >
            {`${text || label}\u2060`}
          </Text>
          <TextInput
            ref={input}
            aria-label={label}
            value={text}
            onChangeText={change}
            multiline
            style={[styles.text, styles.input, isNote && styles.noteInput]}
          />
        </View>
        <IconButton
          {...sendButton}
          label={t(sendLabel)}
          isFilled
          disabled={(used === 0 && !hasAttachments) || isTooLong}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: sizes.line,
    borderTopColor: colors.sand,
  },
  noteComposer: { backgroundColor: colors.cautionWash, borderTopColor: colors.caution },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1, minWidth: 0, borderRadius: radius.sheet, backgroundColor: colors.page },
  noteField: { backgroundColor: colors.card },
  text: {
    ...type.body,
    minHeight: sizes.touch,
    maxHeight: sizes.textArea,
    paddingHorizontal: space.md,
    paddingVertical: space.smd,
    borderWidth: sizes.line,
    borderColor: colors.transparent,
  },
  unseen: { opacity: 0, overflow: 'hidden' },
  input: {
    ...StyleSheet.absoluteFill,
    color: colors.text,
    borderRadius: radius.sheet,
    outlineColor: colors.primary,
  },
  noteInput: { borderColor: colors.caution, borderStyle: 'dashed', outlineColor: colors.caution },
});
