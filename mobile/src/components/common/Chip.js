import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, opacity, radius, sizes, space } from '../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** `role` is button, radio or checkbox. A tap on an `isRemovable` chip removes it. Two that are `isHalf` fill a line. */
export function Chip({
  label,
  icon,
  iconColor,
  isSelected = false,
  isRemovable,
  isHalf,
  role = 'button',
  onPress,
}) {
  const { t } = useTranslation();
  const color = isSelected ? 'onPrimary' : 'text';
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Pressable
      role={role}
      aria-label={isRemovable ? t('common.removeNamed', { name: label }) : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, isHalf && styles.half, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isRemovable && styles.removable, isSelected && styles.selected]}>
        {shownIcon && (
          <Icon
            name={shownIcon}
            size={sizes.iconSmall}
            color={isSelected ? color : (iconColor ?? 'primary')}
          />
        )}
        <Text variant={isSelected ? 'label' : 'detail'} color={color} style={styles.label}>
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={sizes.iconSmall} />}
      </View>
    </Pressable>
  );
}

/** Holds chips: wrapping, or on one line that `scrolls` from edge to edge. */
export function ChipGroup({ scrolls, children, ...props }) {
  const chips = (
    <View style={[styles.group, scrolls ? styles.line : styles.wraps]} {...props}>
      {children}
    </View>
  );
  return scrolls ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xxs,
  },
  half: { flexGrow: 1, minWidth: '48%' },
  pressed: { opacity: opacity.disabled },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.smd,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: sizes.line,
    borderColor: colors.sand,
    backgroundColor: colors.card,
  },
  removable: { backgroundColor: colors.selected, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: space.sm },
  wraps: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.md, paddingTop: space.xs },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
