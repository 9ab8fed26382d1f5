// A thread's further actions.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetFlags } from '../../hooks/consultations/useThread';
import { ListItem, Sheet, Stack } from '../common';
import { SwitchRow } from '../forms';
import { HandoverSheet } from './HandoverSheet';

export function ThreadMenu({ consultation, onSelect, onClose }) {
  const { t } = useTranslation();
  const [isHandingOver, setIsHandingOver] = useState(false);
  const { run: setFlags } = useSetFlags(consultation.id);
  const flagRow = (name, text, icon) => (
    <SwitchRow
      icon={icon}
      label={t(`consultations.${text}`)}
      detail={t(`consultations.${text}Hint`)}
      value={consultation[name]}
      onChange={isOn => setFlags({ [name]: isOn })}
    />
  );
  if (isHandingOver) return <HandoverSheet consultation={consultation} onClose={onClose} />;
  return (
    <Sheet title={consultation.patient.name} onClose={onClose}>
      <Stack gap="xs">
        {flagRow('isUrgent', 'urgent', 'alert-outline')}
        {flagRow('needsDoctor', 'needsDoctor', 'doctor')}
        <ListItem
          icon="account-arrow-right-outline"
          title={t('consultations.handOver')}
          onPress={() => setIsHandingOver(true)}
        />
        <ListItem
          icon="checkbox-multiple-marked-outline"
          title={t('consultations.select')}
          detail={t('consultations.selectHint')}
          onPress={onSelect}
        />
      </Stack>
    </Sheet>
  );
}
