// Built on Paper's ripple rather than its Button, whose label cannot wrap at large text sizes.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, maxScales, opacity, radius, sizes, space } from '../../config/theme';
import { useSinglePress } from '../../hooks/common/useSinglePress';
import { Icon } from './Icon';
import { Text } from './Text';

// Stops a narrow tile from breaking "follow-up" at its hyphen.
const keepHyphenated = text => text.replace(/-/g, '-\u2060');

/** `mode` is filled, outlined, text, or tile (a small label under the icon). `grows` shares a row's width. */
export function Button({
  label,
  icon,
  onPress,
  mode = 'filled',
  isDangerous,
  isBusy,
  disabled,
  grows,
  maxScale = mode === 'tile' ? maxScales.tab : undefined,
  ...props
}) {
  const { press, isHeld } = useSinglePress(onPress);
  const accent = isDangerous ? 'danger' : 'primary';
  const color = mode === 'filled' ? 'onPrimary' : accent;
  const look = {
    filled: { minWidth: sizes.button, backgroundColor: colors[accent] },
    outlined: { borderColor: colors[accent], backgroundColor: colors.card },
    tile: styles.tile,
  }[mode];
  const isTile = mode === 'tile';
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isBusy || isHeld}
      disabled={disabled || isBusy}
      onPress={press}
      borderless
      style={[styles.button, look, grows && styles.grows, disabled && styles.disabled]}
      {...props}
    >
      <View style={[styles.content, mode === 'text' && styles.tight, isTile && styles.stacked]}>
        {isBusy ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text
          variant={isTile ? 'tag' : 'strong'}
          color={color}
          maxScale={maxScale}
          isCentered
          style={styles.label}
        >
          {isTile ? keepHyphenated(label) : label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'primary',
  isFilled,
  disabled,
  ...props
}) {
  const { press, isHeld } = useSinglePress(onPress);
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isHeld}
      disabled={disabled}
      onPress={press}
      borderless
      style={[
        styles.round,
        isFilled && { backgroundColor: colors[color] },
        disabled && styles.disabled,
      ]}
      {...props}
    >
      <Icon name={icon} color={isFilled ? 'onPrimary' : color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: sizes.line,
    borderColor: colors.transparent,
  },
  grows: { flexGrow: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.smd,
    paddingVertical: space.sm,
  },
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'flex-start',
    backgroundColor: colors.selected,
  },
  stacked: { flexDirection: 'column', gap: space.xxs, paddingHorizontal: space.xxs },
  tight: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  round: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacity.disabled },
});
