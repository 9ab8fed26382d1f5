import { useTranslation } from 'react-i18next';
import * as api from '../../api/imports';
import { saveFile } from '../../services/device/fileSaving';
import { useAction } from '../common/useAction';

/** Saves the codes of a list's patients, also of those whom an earlier try had already added. */
export function useInviteCodeSheet({ created, duplicates }) {
  const { t } = useTranslation();
  const waiting = duplicates.filter(row => row.patientId && !row.isLinked && !row.isArchived);
  const ids = [...new Set([...created.map(row => row.id), ...waiting.map(row => row.patientId)])];
  const { run, isPending } = useAction(async () =>
    saveFile(`${t('imports.codesFile')}.csv`, await api.exportInviteCodes(ids)),
  );
  return { count: ids.length, save: run, isPending };
}
