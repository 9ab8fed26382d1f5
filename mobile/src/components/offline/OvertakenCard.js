import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import { kindOf, useDismissal, useReapplying } from '../../hooks/offline/useOvertakenEdits';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Button, Card, Row, Stack, Text } from '../common';
import { OvertakenBanner } from '../versions/OvertakenBanner';
import { Changes } from './Changes';

/** One of the user's edits that lost, beside what replaced it. */
export function OvertakenCard({ edit }) {
  const { t } = useTranslation();
  const { patientName, at, changes, standing } = edit;
  const dismissal = useDismissal(edit);
  const reapplying = useReapplying(edit);
  return (
    <Card role="article">
      <Stack gap="xxs">
        <Text variant="strong">{patientName}</Text>
        <Text variant="detail" color="muted">
          {joinDetails(t(`offline.kinds.${kindOf(edit)}`), formatDayAndTime(at))}
        </Text>
      </Stack>
      <OvertakenBanner edit={edit} />
      <Text variant="label">{t('offline.youWrote')}</Text>
      <Changes changes={changes} />
      {!isEmpty(standing) && <Text variant="label">{t('offline.keptInstead')}</Text>}
      <Changes changes={standing} />
      <Row wraps>
        <Button
          mode="outlined"
          label={t('offline.applyAgain')}
          isBusy={reapplying.isPending}
          onPress={reapplying.run}
        />
        <Button
          mode="text"
          label={t('offline.dismiss')}
          isBusy={dismissal.isPending}
          onPress={dismissal.run}
        />
      </Row>
    </Card>
  );
}
