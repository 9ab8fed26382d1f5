import { Pressable, StyleSheet, View } from 'react-native';
import { colors, opacity, radius, sizes, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { useUrgentConcernsOf } from '../../hooks/concerns/useConcerns';
import { describeTaker } from '../../i18n/concerns';
import { ConcernLine, describeRest } from './ConcernLine';

/** Heads a thread's inbox row, the child, with its patient's most pressing concern. */
export function ConcernFrame({ consultation: { patientId, concerns }, onPress, children }) {
  const { first, total } = concerns;
  const taker = describeTaker(useUrgentConcernsOf(patientId), useMe().id);
  return (
    <View style={[styles.frame, first.level === 'urgent' ? styles.urgent : styles.review]}>
      {/* It only extends the row's own button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={({ pressed }) => [styles.head, pressed && styles.pressed]}
      >
        <ConcernLine
          group={first}
          taker={first.level === 'urgent' && taker}
          rest={describeRest(total, [first])}
          numberOfLines={2}
        />
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, borderWidth: sizes.line, overflow: 'hidden' },
  urgent: {
    borderColor: colors.danger,
    borderLeftWidth: sizes.stripe,
    backgroundColor: colors.dangerWash,
  },
  review: { borderColor: colors.sand, backgroundColor: colors.cautionWash },
  head: { paddingHorizontal: space.smd, paddingVertical: space.sm },
  pressed: { opacity: opacity.disabled },
});
