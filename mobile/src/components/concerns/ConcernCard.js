// A group of open concerns in full, with what can be done about it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { sizes } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { describeConcern, describeOrigin, describeTaker, describeWhen } from '../../i18n/concerns';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Button, Card, Fill, Icon, Row, Text } from '../common';
import { LevelPill, levelStyles } from './LevelPill';
import { SourceButton } from './SourceButton';
import { TakeButton } from './TakeButton';

const REPEATS_SHOWN = 3;

/** What one concern says, over when and where from. */
export function ConcernFacts({ concern, isUrgent }) {
  return (
    <>
      <Text variant="strong" color={isUrgent ? 'danger' : 'text'}>
        {describeConcern(concern)}
      </Text>
      <Text variant="detail" color="muted">
        {joinDetails(
          formatDayAndTime(concern.detail.measuredAt ?? concern.raisedAt),
          describeOrigin(concern),
        )}
      </Text>
    </>
  );
}

function Repeat({ concern }) {
  const navigation = useNavigation();
  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.push('Concern', { concernId: concern.id })}
    >
      <Row style={styles.repeat}>
        <Fill>
          <ConcernFacts concern={concern} isUrgent={concern.level === 'urgent'} />
        </Fill>
        <Icon name="chevron-right" />
      </Row>
    </TouchableRipple>
  );
}

export function ConcernCard({ group, onResolve }) {
  const { t } = useTranslation();
  const { level, count, concerns } = group;
  const taker = describeTaker(concerns, useMe().id);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shown = (isUnfolded ? [...concerns] : concerns.slice(-REPEATS_SHOWN)).reverse();
  return (
    <Card role="article" gap="xs" style={levelStyles[level]}>
      <Row wraps>
        <LevelPill level={level} />
        {Boolean(taker) && <Text variant="label">{taker}</Text>}
      </Row>
      {count > 1 && <Text variant="detail">{describeWhen(group)}</Text>}
      {shown.map(concern => (
        <Repeat key={concern.id} concern={concern} />
      ))}
      <Row wraps gap="xxs">
        <SourceButton concern={concerns.at(-1)} />
        {shown.length < count && (
          <Button
            mode="text"
            label={t('concerns.showAll', { count })}
            onPress={() => setIsUnfolded(true)}
          />
        )}
      </Row>
      <Row wraps>
        <TakeButton grows concerns={concerns} />
        <Button grows mode="outlined" label={t('concerns.resolve')} onPress={onResolve} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ repeat: { minHeight: sizes.touch } });
