// Shows both versions of whatever a colleague has changed too, for the writer to choose.
import { isValidElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radius, sizes, space } from '../../config/theme';
import { Button, Fill, Icon, Row, Sheet, Stack, Text } from '../common';

const linesOf = shown => String(shown ?? '').split('\n');

/** Of several lines, those that the other version lacks stand out, and the rest are cut short. */
function Lines({ shown, other }) {
  const { t } = useTranslation();
  const [lines, otherLines] = [linesOf(shown), linesOf(other)];
  if (!lines.some(Boolean)) return <Text color="muted">{t('common.conflict.blank')}</Text>;
  if (lines.length === 1) return <Text>{shown}</Text>;
  return lines.map((line, index) =>
    otherLines.includes(line) ? (
      <Text key={index} color="muted" numberOfLines={1}>
        {line}
      </Text>
    ) : (
      <Text key={index} variant="strong">
        {line}
      </Text>
    ),
  );
}

function Version({ title, shown, other, isChosen, onChoose }) {
  return (
    <TouchableRipple
      role="radio"
      aria-checked={isChosen}
      borderless
      onPress={onChoose}
      style={[styles.version, isChosen && styles.chosen]}
    >
      <Row style={styles.top}>
        <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} />
        <Fill gap="xs">
          <Text variant="detail" color="muted">
            {title}
          </Text>
          {isValidElement(shown) ? shown : <Lines shown={shown} other={other} />}
        </Fill>
      </Row>
    </TouchableRipple>
  );
}

function Conflict({ conflict: { label, show = value => value, mine, theirs }, side, onChoose }) {
  const { t } = useTranslation();
  const shown = { theirs: show(theirs), mine: show(mine) };
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      <Text variant="label">{label}</Text>
      {Object.entries({ theirs: 'mine', mine: 'theirs' }).map(([one, other]) => (
        <Version
          key={one}
          title={t(`common.conflict.${one}`)}
          shown={shown[one]}
          other={shown[other]}
          isChosen={side === one}
          onChoose={() => onChoose(one)}
        />
      ))}
    </Stack>
  );
}

/** Each conflict is {field, label, mine, theirs, show?}. `onChosen` gets "mine" or "theirs" by field. */
export function ConflictSheet({ conflicts, onChosen, onClose }) {
  const { t } = useTranslation();
  const [sides, setSides] = useState({});
  const footer = (
    <Row wraps>
      <Button grows mode="outlined" label={t('common.keepEditing')} onPress={onClose} />
      <Button
        grows
        label={t('common.conflict.confirm')}
        disabled={conflicts.some(({ field }) => !sides[field])}
        onPress={() => onChosen(sides)}
      />
    </Row>
  );
  return (
    <Sheet title={t('common.conflict.title')} onClose={onClose} footer={footer}>
      <Text color="muted">{t('common.conflict.hint')}</Text>
      {conflicts.map(conflict => (
        <Conflict
          key={conflict.field}
          conflict={conflict}
          side={sides[conflict.field]}
          onChoose={side => setSides({ ...sides, [conflict.field]: side })}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  version: {
    minHeight: sizes.touch,
    padding: space.smd,
    borderRadius: radius.card,
    borderWidth: sizes.line,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.selected },
  top: { alignItems: 'flex-start' },
});
