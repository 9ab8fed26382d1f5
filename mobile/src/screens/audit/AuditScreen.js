import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AUDIT_ACTIONS } from 'rules/schemas/audit.js';
import { AuditRow } from '../../components/audit/AuditRow';
import { EntryPatientsSheet } from '../../components/audit/EntryPatientsSheet';
import { nameOfFile } from '../../components/audit/wording';
import { Chip, ChipGroup, EmptyState, PagedList, Screen } from '../../components/common';
import { PatientPicker } from '../../components/patients/PatientPicker';
import { useAuditEntries } from '../../hooks/audit/useAudit';
import { useTeam } from '../../hooks/studios/useTeam';

export function AuditScreen() {
  const { t } = useTranslation();
  const [action, setAction] = useState(undefined);
  const [file, setFile] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const [openEntry, setOpenEntry] = useState(null);
  const entries = useAuditEntries({ action, patientId: file?.patientId });
  const team = useTeam();
  const nothing = action || file ? 'noMatch' : 'empty';

  function closeSheet() {
    setIsPicking(false);
    setOpenEntry(null);
  }

  function narrowTo(picked) {
    setFile(picked);
    closeSheet();
  }

  return (
    <Screen title={t('audit.title')} subtitle={t('audit.subtitle')}>
      <ChipGroup scrolls>
        {file ? (
          <Chip isRemovable label={nameOfFile(file)} onPress={() => setFile(null)} />
        ) : (
          <Chip
            icon="account-search-outline"
            label={t('audit.pickPatient')}
            onPress={() => setIsPicking(true)}
          />
        )}
        {AUDIT_ACTIONS.map(name => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`audit.actions.${name}`)}
            isSelected={name === action}
            onPress={() => setAction(name === action ? undefined : name)}
          />
        ))}
      </ChipGroup>
      <PagedList
        query={entries}
        renderItem={entry => (
          <AuditRow entry={entry} team={team} onPress={entry.patientId ? narrowTo : setOpenEntry} />
        )}
        empty={
          <EmptyState
            icon="history"
            title={t(`audit.${nothing}`)}
            hint={t(`audit.${nothing}Hint`)}
          />
        }
      />
      {isPicking && (
        <PatientPicker
          offersArchived
          title={t('audit.pickPatient')}
          onPickOne={patient => narrowTo({ patientId: patient.id, patient })}
          onClose={closeSheet}
        />
      )}
      {openEntry && <EntryPatientsSheet entry={openEntry} onPick={narrowTo} onClose={closeSheet} />}
    </Screen>
  );
}
