// The top of a thread: its patient's open concerns, in as little room as says what they are.
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { colors, maxScales, sizes, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { useHasKeyboard } from '../../hooks/chat/useHasKeyboard';
import { usePatientConcerns } from '../../hooks/concerns/useConcerns';
import { ROOMY_HEIGHT } from '../../hooks/consultations/useContextFold';
import { describeTaker } from '../../i18n/concerns';
import { Fill, Icon, Row } from '../common';
import { ConcernLine, describeRest } from './ConcernLine';
import { ConcernsFailure, useHasFailed } from './ConcernsFailure';
import { levelStyles } from './LevelPill';
import { TakeButton } from './TakeButton';

const untakenIn = ({ level, concerns = [] }) =>
  level === 'urgent' ? concerns.filter(({ takenBy }) => !takenBy) : [];

function Group({ patientId, group, rest, untaken }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const { level, concerns = [], ids = [] } = group;
  const isInUnsentReply = useSelector(({ outbox }) =>
    outbox.some(({ resolves }) => resolves?.includes(ids.at(-1))),
  );
  const canTake = untaken.length > 0;
  return (
    <Row gap="xxs" style={[styles.group, levelStyles[level]]}>
      <Fill>
        <TouchableRipple
          role="button"
          onPress={() => navigation.navigate('PatientConcerns', { patientId })}
          style={styles.words}
        >
          <Row gap="xxs">
            <Fill>
              <ConcernLine
                group={group}
                taker={
                  isInUnsentReply ? t('concerns.reply.waiting') : describeTaker(concerns, me.id)
                }
                rest={rest}
                numberOfLines={2}
              />
            </Fill>
            {!canTake && <Icon name="chevron-right" />}
          </Row>
        </TouchableRipple>
      </Fill>
      {canTake && <TakeButton concerns={untaken} maxScale={maxScales.header} />}
    </Row>
  );
}

export function ThreadConcerns({ consultation: { patientId, concerns: summary } }) {
  const { t } = useTranslation();
  const query = usePatientConcerns(patientId);
  // The thread itself says so when there are none.
  const hasFailed = useHasFailed(query) && summary !== null;
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const isListed = query.data?.length > 0;
  // The composer then names them, and the messages need the room.
  if (useHasKeyboard() && isListed) return null;

  // Until the list has come, the thread knows the first.
  const groups = isListed ? query.data : summary ? [summary.first] : [];
  const total = isListed ? sumBy(groups, 'count') : summary?.total;
  const shown = groups.slice(0, isRoomy ? 2 : 1);
  // One button takes all that is urgent, as claiming does, so that none goes on escalating.
  const withButton = shown.find(group => untakenIn(group).length > 0) ?? shown[0];
  if (shown.length === 0 && !hasFailed) return null;
  return (
    <View role="group" aria-label={t('concerns.open')}>
      {shown.map((group, index) => (
        <Group
          key={index}
          patientId={patientId}
          group={group}
          rest={group === shown.at(-1) && describeRest(total, shown)}
          untaken={isRoomy && group === withButton ? groups.flatMap(untakenIn) : []}
        />
      ))}
      {hasFailed && <ConcernsFailure query={query} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingRight: space.sm, borderBottomWidth: sizes.line, borderBottomColor: colors.sand },
  words: { paddingLeft: space.smd, paddingRight: space.xs, paddingVertical: space.sm },
});
