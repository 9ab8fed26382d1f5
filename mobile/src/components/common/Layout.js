// Spacing, so that screens write no sizes. `gap` names a step of the theme.
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { MarkedFields, useProblemScroll } from '../../hooks/common/useProblemScroll';

export function Stack({ gap = 'md', isPadded, style, ...props }) {
  return <View style={[{ gap: space[gap] }, isPadded && styles.padded, style]} {...props} />;
}

/** Keeps the page's margins, for what stands above a list or a line of chips. */
export const Inset = props => <Stack gap="smd" style={styles.inset} {...props} />;

export function Row({ gap = 'sm', wraps, style, ...props }) {
  return (
    <View style={[styles.row, { gap: space[gap] }, wraps && styles.wraps, style]} {...props} />
  );
}

/** Takes the room that is left in a row or column. */
export function Fill({ gap, style, ...props }) {
  return <View style={[styles.fill, { gap: space[gap] }, style]} {...props} />;
}

export function ScrollPage({ children, ...props }) {
  const scrolling = useProblemScroll();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.page}
      {...scrolling.props}
      {...props}
    >
      <MarkedFields value={scrolling.marked}>{children}</MarkedFields>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.md },
  inset: { paddingHorizontal: space.md, paddingTop: space.smd },
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  page: { padding: space.md, gap: space.md },
});
