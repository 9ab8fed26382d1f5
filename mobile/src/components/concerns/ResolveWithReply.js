// Above the reply: whether sending it resolves concerns, and which.
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, maxScales, radius, sizes, space } from '../../config/theme';
import { useHasKeyboard } from '../../hooks/chat/useHasKeyboard';
import { describeConcern } from '../../i18n/concerns';
import { joinDetails } from '../../i18n/format';
import { Button, Checkbox, Fill, Icon, Row, Sheet, Text } from '../common';
import { ConcernChoices } from './ConcernChoices';

const LINE = { numberOfLines: 1, maxScale: maxScales.header };

/** `choice` is useConcernChoice's. With several groups, a tap lists them to pick from. */
export function ResolveWithReply({ choice, isWriting }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasKeyboard = useHasKeyboard();
  const { groups, ticked, toggle } = choice;
  const isTicked = ticked.length > 0;
  if (groups.length === 0 || !(isWriting || hasKeyboard || isTicked || isChoosing)) return null;

  const named = isTicked ? ticked : groups;
  const isUrgent = named[0].level === 'urgent';
  const count = sumBy(named, 'count');
  const total = sumBy(groups, 'count');
  const done = () => setIsChoosing(false);
  return (
    <>
      <TouchableRipple
        role="checkbox"
        aria-checked={isTicked}
        borderless
        onPress={() => (groups.length === 1 ? toggle(groups[0]) : setIsChoosing(true))}
        style={[styles.line, isTicked && styles.ticked]}
      >
        <Row>
          <Checkbox isChecked={isTicked} />
          <Fill>
            <Text variant="label" {...LINE}>
              {isTicked && total > 1
                ? t('concerns.reply.some', { count, total })
                : t('concerns.reply.offer')}
            </Text>
            <Row gap="xs">
              {isUrgent && <Icon name="alert" size={sizes.iconSmall} color="danger" />}
              <Fill>
                <Text variant="caption" color={isUrgent ? 'danger' : 'muted'} {...LINE}>
                  {joinDetails(...named.map(describeConcern))}
                </Text>
              </Fill>
            </Row>
          </Fill>
        </Row>
      </TouchableRipple>
      {isChoosing && (
        <Sheet
          title={t('concerns.reply.offer')}
          onClose={done}
          footer={<Button label={t('common.done')} onPress={done} />}
        >
          <ConcernChoices choice={choice} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
  },
  ticked: { backgroundColor: colors.selected },
});
