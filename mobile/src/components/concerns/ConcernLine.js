import { t } from 'i18next';
import sumBy from 'lodash/sumBy';
import { maxScales } from '../../config/theme';
import { describeConcern, describeWhen } from '../../i18n/concerns';
import { joinDetails } from '../../i18n/format';
import { Fill, Row, Stack, Text } from '../common';
import { LevelPill } from './LevelPill';

/** "2 more", if `total` concerns are more than those in the groups shown. */
export function describeRest(total, shown) {
  const count = total - sumBy(shown, 'count');
  return count > 0 && t('concerns.more', { count });
}

const EARLIER_SHOWN = 5;

/**
 * A group in short: what it is about, over its level, `taker`, time and `rest`. Without
 * `numberOfLines` it also gives the earlier repeats, which may be worse than the latest.
 */
export function ConcernLine({ group, taker, rest, numberOfLines }) {
  const maxScale = numberOfLines && maxScales.tab;
  const earlier = numberOfLines
    ? []
    : (group.concerns ?? []).slice(-1 - EARLIER_SHOWN, -1).reverse();
  return (
    <Stack gap="xxs">
      <Text
        variant="label"
        color={group.level === 'urgent' ? 'danger' : 'text'}
        numberOfLines={numberOfLines}
        maxScale={maxScale}
      >
        {describeConcern(group)}
      </Text>
      {earlier.map(concern => (
        <Text key={concern.id} variant="detail" color="muted">
          {describeConcern(concern)}
        </Text>
      ))}
      <Row>
        <LevelPill level={group.level} />
        <Fill>
          <Text variant="caption" color="muted" numberOfLines={numberOfLines} maxScale={maxScale}>
            {joinDetails(taker, rest, describeWhen(group))}
          </Text>
        </Fill>
      </Row>
    </Stack>
  );
}
