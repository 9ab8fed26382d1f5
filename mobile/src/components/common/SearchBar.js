import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, maxScales, radius, sizes, space, type } from '../../config/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Fill, Row } from './Layout';
import { Text } from './Text';

const PAUSE_MS = 200;

/** Calls a stable `onSearch` after a pause in typing, with undefined for a blank. */
export function SearchBar({ label, onSearch, autoFocus }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchSoon = useMemo(
    () => debounce(typed => onSearch(typed.trim() || undefined), PAUSE_MS),
    [onSearch],
  );
  useEffect(() => searchSoon.cancel, [searchSoon]);

  const change = typed => {
    setText(typed);
    searchSoon(typed);
  };

  return (
    <Row style={styles.bar}>
      <Icon name="magnify" />
      <Fill style={styles.field}>
        {/* An input's own placeholder is cut off in the middle of a letter. */}
        {text === '' && (
          <Text
            aria-hidden
            variant="detail"
            color="muted"
            maxScale={maxScales.header}
            numberOfLines={1}
            style={styles.hint}
          >
            {label}
          </Text>
        )}
        <TextInput
          role="searchbox"
          aria-label={label}
          value={text}
          onChangeText={change}
          maxLength={100}
          autoFocus={autoFocus}
          autoCapitalize="none"
          enterKeyHint="search"
          style={styles.input}
        />
      </Fill>
      {text !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon="close"
          color="muted"
          onPress={() => change('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: space.smd,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: sizes.line,
    borderColor: colors.sand,
  },
  field: { justifyContent: 'center' },
  hint: { position: 'absolute', left: 0, right: space.xs },
  input: {
    ...type.body,
    minHeight: sizes.touch,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
