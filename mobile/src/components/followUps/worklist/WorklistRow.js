import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';
import { formatDay, formatDayAndTime, joinDetails } from '../../../i18n/format';
import { Card, Checkbox, Icon, Pill, Row, Stack, Text } from '../../common';
import { ChaseButtons } from '../ChaseButtons';
import { PatientLine } from '../PatientLine';

function Waiting({ row: { since, missedCount, headline, patient } }) {
  const { t } = useTranslation();
  const day = formatDay(since);
  const attempt = headline?.lastAttempt;
  return (
    <>
      <Row wraps gap="xs">
        {missedCount ? (
          <Pill
            tone="danger"
            icon="alert-circle-outline"
            label={t(`followUps.worklist.${missedCount === 1 ? 'missedOnce' : 'missed'}`, {
              count: missedCount,
              day,
            })}
          />
        ) : (
          <Pill tone="caution" icon="clock-outline" label={t('followUps.due', { day })} />
        )}
        {!patient.linkedPatientUserId && (
          <Pill icon="phone-outline" label={t('followUps.worklist.byPhone')} />
        )}
      </Row>
      {attempt && (
        <Text variant="detail" color="muted">
          {joinDetails(
            t(`followUps.events.${attempt.kind}`, { name: attempt.byName }),
            formatDayAndTime(attempt.at),
          )}
        </Text>
      )}
    </>
  );
}

const BODIES = { overdue: Waiting, dueSoon: Waiting };

/** `isSelected` is true or false while rows are being selected, and undefined otherwise. */
export const WorklistRow = memo(function Entry({ list, row, isSelected, onPress }) {
  const { id, patient, title } = row;
  const Body = BODIES[list];
  const isSelecting = isSelected !== undefined;
  const needsChasing = list === 'overdue' || (list === 'dueSoon' && !patient.linkedPatientUserId);
  return (
    <Card role="article">
      <TouchableRipple
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => onPress(row)}
      >
        <Stack gap="xs">
          <PatientLine patient={patient}>
            {isSelecting ? <Checkbox isChecked={isSelected} /> : <Icon name="chevron-right" />}
          </PatientLine>
          {title && <Text>{title}</Text>}
          {Body && <Body row={row} />}
        </Stack>
      </TouchableRipple>
      {needsChasing && !isSelecting && (
        <ChaseButtons key={id} assignmentId={id} patient={patient} />
      )}
    </Card>
  );
});
