// The Consultations tab's view of every urgent concern, which no filter or search narrows.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, maxScales, radius, sizes, space } from '../../config/theme';
import { useUrgentPatients } from '../../hooks/concerns/useConcerns';
import { ROOMY_HEIGHT } from '../../hooks/consultations/useContextFold';
import { joinDetails } from '../../i18n/format';
import { Fill, Icon, Inset, LinkButton, Row, Text } from '../common';
import { ConcernRow } from './ConcernRow';
import { ConcernsFailure, useHasFailed } from './ConcernsFailure';

export function describeUrgent(t, rows) {
  const count = rows.filter(({ isTaken }) => !isTaken).length;
  return joinDetails(
    t('concerns.urgent.patients', { count: rows.length }),
    count > 0 ? t('concerns.urgent.untaken', { count }) : t('concerns.urgent.allTaken'),
  );
}

/** Counts the urgent patients, and opens the list of them. It never scrolls away. */
export function UrgentBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUrgentPatients();
  const hasFailed = useHasFailed(query);
  const hasUrgent = query.data?.length > 0;
  if (!hasFailed && !hasUrgent) return null;
  return (
    <Inset gap="xs">
      {hasFailed && <ConcernsFailure query={query} text="concerns.urgent.notLoaded" />}
      {hasUrgent && (
        <TouchableRipple
          role="button"
          borderless
          onPress={() => navigation.navigate('UrgentConcerns')}
          style={styles.bar}
        >
          <Row>
            <Icon name="alert" color="onPrimary" />
            <Fill>
              <Text variant="label" color="onPrimary" maxScale={maxScales.header}>
                {describeUrgent(t, query.data)}
              </Text>
            </Fill>
            <Icon name="chevron-right" color="onPrimary" />
          </Row>
        </TouchableRipple>
      )}
    </Inset>
  );
}

/** The urgent patients whose thread is not among those `listed` under it, so that none shows twice. */
export function UrgentRows({ listed = [], isSearching }) {
  const { t } = useTranslation();
  const rows = (useUrgentPatients().data ?? []).filter(
    ({ id }) => !listed.some(({ patientId }) => patientId === id),
  );
  // More would push the inbox, or what a search found, off the screen.
  const limit = (useWindowDimensions().height >= ROOMY_HEIGHT ? 2 : 1) - (isSearching ? 1 : 0);
  if (rows.length === 0 || limit === 0) return null;
  return (
    <View role="group" aria-label={t('concerns.urgent.title')} style={styles.rows}>
      {isSearching && (
        <Text variant="tag" color="muted" style={styles.caption}>
          {t('concerns.urgent.notHits')}
        </Text>
      )}
      {rows.slice(0, limit).map(({ id, patient, groups }) => (
        <ConcernRow key={id} patient={patient} groups={groups} />
      ))}
      {rows.length > limit && (
        <LinkButton
          mode="text"
          isDangerous
          label={t('concerns.urgent.morePatients', { count: rows.length - limit })}
          to="UrgentConcerns"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.smd,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
  caption: { paddingHorizontal: space.md, paddingVertical: space.xs },
  rows: {
    marginHorizontal: space.md,
    marginTop: space.sm,
    borderRadius: radius.card,
    borderWidth: sizes.line,
    borderColor: colors.danger,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});
