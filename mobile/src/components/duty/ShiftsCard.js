import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/format';
import { Button, Card, Icon, ListItem, Text } from '../common';
import { ShiftSheet } from './ShiftSheet';
import { describeAbsence, describeShift, nameOf } from './wording';

/** `list` is the duty's weekly `periods` or its one-off `changes`. */
export function ShiftsCard({ duty, list, canChange }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  const shifts = duty[list];
  return (
    <Card title={t(`duty.${list}.title`)} gap="xs">
      {shifts.map(shift => {
        const member = duty.members.find(({ id }) => id === shift.userId);
        return (
          <ListItem
            key={shift.originalId}
            title={joinDetails(nameOf(duty.members, member.id), describeAbsence(member))}
            detail={describeShift(shift)}
            right={canChange && <Icon name="pencil-outline" />}
            onPress={canChange && (() => setEditing({ shift }))}
          />
        );
      })}
      {shifts.length !== 1 && (
        <Text variant="detail" color="muted">
          {t(shifts.length === 0 ? `duty.${list}.none` : 'duty.overlap')}
        </Text>
      )}
      {canChange && (
        <Button
          mode="text"
          icon="plus"
          label={t(`duty.${list}.add`)}
          onPress={() => setEditing({})}
        />
      )}
      {editing && (
        <ShiftSheet duty={duty} list={list} {...editing} onClose={() => setEditing(null)} />
      )}
    </Card>
  );
}
