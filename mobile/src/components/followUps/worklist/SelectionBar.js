// What can be done with the selected rows of the worklist.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChasing } from '../../../hooks/followUps/useChasing';
import { Button, Row } from '../../common';
import { RescheduleSheet } from '../RescheduleSheet';

function ActionButton({ action, ids, onDone }) {
  const { t } = useTranslation();
  const { act, isPending } = useChasing(action);
  return (
    <Button
      grows
      mode="outlined"
      label={t(`followUps.${action}.label`)}
      isDangerous={action === 'stop'}
      isBusy={isPending}
      disabled={ids.length === 0}
      onPress={async () => (await act(ids)) && onDone()}
    />
  );
}

export function SelectionBar({ list, ids, onDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Kept as they were when the sheet opened, since the rows leave the list once they are moved.
  const [reschedulingIds, setReschedulingIds] = useState(null);

  function sendToSelected() {
    navigation.navigate('SendFollowUp', { patientId: ids.join() });
    onDone();
  }

  if (list === 'unscheduled') {
    return (
      <Button label={t('followUps.send')} disabled={ids.length === 0} onPress={sendToSelected} />
    );
  }
  return (
    <Row wraps>
      <Button
        grows
        mode="outlined"
        label={t('followUps.reschedule.label')}
        disabled={ids.length === 0}
        onPress={() => setReschedulingIds(ids)}
      />
      {['remind', 'skip', 'stop'].map(action => (
        <ActionButton key={action} action={action} ids={ids} onDone={onDone} />
      ))}
      {reschedulingIds && (
        <RescheduleSheet
          ids={reschedulingIds}
          onClose={() => setReschedulingIds(null)}
          onDone={onDone}
        />
      )}
    </Row>
  );
}
