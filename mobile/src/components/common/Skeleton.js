import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { Shimmer } from './Shimmer';

export function Skeleton({ rows = 5 }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <Shimmer>
        <View style={styles.rows}>
          {Array.from({ length: rows }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.avatar} />
              <View style={styles.lines}>
                <View style={styles.short} />
                <View style={styles.long} />
              </View>
            </View>
          ))}
        </View>
      </Shimmer>
    </View>
  );
}

const bone = { backgroundColor: colors.divider, borderRadius: radius.round };

const styles = StyleSheet.create({
  rows: { padding: space.md, gap: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: { ...bone, width: sizes.avatar, height: sizes.avatar },
  lines: { flex: 1, gap: space.sm },
  short: { ...bone, width: '45%', height: space.md },
  long: { ...bone, width: '85%', height: space.smd },
});
