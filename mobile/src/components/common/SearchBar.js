import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, sizes, space, type } from '../../config/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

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
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={change}
        maxLength={100}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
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
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
