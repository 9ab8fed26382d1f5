// A notice's text, with chips that put a field where the cursor is.
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FIELD_MARKS } from 'rules/broadcasts/fields.js';
import { BROADCAST_TEXT_LIMIT } from 'rules/schemas/broadcasts.js';
import { Chip, ChipGroup, Stack } from '../common';
import { TextField } from '../forms';

export function NoticeTextField({ form, hidesLabel }) {
  const { t, i18n } = useTranslation();
  const text = useWatch({ control: form.control, name: 'text' });
  const cursor = useRef(null);
  // The selection is controlled only until the input has applied it, or typing would jump.
  const [movedCursor, setMovedCursor] = useState(undefined);

  function insert(placeholder) {
    const { start, end } = cursor.current ?? { start: text.length, end: text.length };
    form.setValue('text', text.slice(0, start) + placeholder + text.slice(end), {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
    const after = Math.min(start, text.length) + placeholder.length;
    cursor.current = { start: after, end: after };
    setMovedCursor(cursor.current);
    form.setFocus('text');
  }

  return (
    <Stack gap="xxs">
      <TextField
        form={form}
        name="text"
        label={t('broadcasts.text')}
        hidesLabel={hidesLabel}
        placeholder={t('broadcasts.textPlaceholder')}
        multiline
        rows={6}
        limit={BROADCAST_TEXT_LIMIT}
        selection={movedCursor}
        onTyped={() => setMovedCursor(undefined)}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection;
          setMovedCursor(undefined);
        }}
      />
      <ChipGroup>
        {Object.entries(FIELD_MARKS).map(([field, placeholders]) => (
          <Chip
            key={field}
            icon="plus"
            label={t(`broadcasts.fields.${field}`)}
            onPress={() => insert(placeholders[i18n.language])}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}
