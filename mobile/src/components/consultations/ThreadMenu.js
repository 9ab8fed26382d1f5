// A thread's further actions.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientConcerns } from '../../hooks/concerns/useConcerns';
import { useSetFlags } from '../../hooks/consultations/useThread';
import { describeConcern } from '../../i18n/concerns';
import { confirm } from '../../services/feedback';
import { ListItem, Sheet, Stack } from '../common';
import { SwitchRow } from '../forms';
import { HandoverSheet } from './HandoverSheet';

/** It stands for the thread's own concerns: a reading or an answer is resolved by itself. */
function UrgentSwitch({ consultation: { patientId, isUrgent }, onChange }) {
  const { t } = useTranslation();
  const own = usePatientConcerns(patientId).data?.filter(({ source }) => source === 'message');
  const isOn = isUrgent && own?.length !== 0;

  async function change(wantsOn) {
    const said = own?.filter(({ detail }) => detail.text) ?? [];
    const question = {
      title: t('concerns.unmarkTitle'),
      message: said.map(describeConcern).join('\n'),
      confirmLabel: t('concerns.resolve'),
    };
    if (wantsOn || said.length === 0 || (await confirm(question))) onChange(wantsOn);
  }

  return (
    <SwitchRow
      icon="alert-outline"
      label={t('consultations.urgent')}
      detail={t(isUrgent && !isOn ? 'consultations.urgentElsewhere' : 'consultations.urgentHint')}
      value={isOn}
      onChange={change}
    />
  );
}

export function ThreadMenu({ consultation, onSelect, onClose }) {
  const { t } = useTranslation();
  const [isHandingOver, setIsHandingOver] = useState(false);
  const { run: setFlags } = useSetFlags(consultation.id);
  if (isHandingOver) return <HandoverSheet consultation={consultation} onClose={onClose} />;
  return (
    <Sheet title={consultation.patient.name} onClose={onClose}>
      <Stack gap="xs">
        <UrgentSwitch consultation={consultation} onChange={isUrgent => setFlags({ isUrgent })} />
        <SwitchRow
          icon="doctor"
          label={t('consultations.needsDoctor')}
          detail={t('consultations.needsDoctorHint')}
          value={consultation.needsDoctor}
          onChange={needsDoctor => setFlags({ needsDoctor })}
        />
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
