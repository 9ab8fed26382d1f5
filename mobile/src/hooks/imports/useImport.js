import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_MEGABYTES } from 'rules/schemas/imports.js';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/imports';
import { errorMessage } from '../../i18n/errors';
import { pickDocument } from '../../services/device/documentPicker';
import { haptics } from '../../services/device/haptics';
import { useAction } from '../common/useAction';

/**
 * Picking a list, checking it and importing it. `file` is the one picked, `outcome` what the server
 * made of it, and `problem` a sentence on what stopped the last step.
 */
export function useImport() {
  const { t } = useTranslation();
  const [state, setState] = useState({});
  const checking = useAction(api.importPatients);
  const saving = useAction(api.importPatients, {
    reloads: [SUBJECTS.patients, SUBJECTS.tags, SUBJECTS.diagnoses],
    // After a lost answer, a silent retry would report the new patients as already there.
    retry: false,
  });

  function fail(problem, kept) {
    haptics.error();
    setState({ ...kept, problem });
  }

  async function check(file) {
    setState({ file });
    try {
      setState({ file, outcome: await checking.attempt({ ...file, dryRun: true }) });
    } catch (error) {
      fail(errorMessage(error), { file, canRetry: error.isTemporary });
    }
  }

  async function choose() {
    try {
      const file = await pickDocument(MAX_IMPORT_MEGABYTES * 2 ** 20);
      if (!file) return;
      if (file.formFile) await check(file);
      else fail(t('imports.tooLarge', { max: MAX_IMPORT_MEGABYTES }), { file });
    } catch {
      fail(t('imports.pickFailed'));
    }
  }

  async function save() {
    const { file, outcome } = state;
    setState({ file, outcome });
    try {
      setState({ file, outcome: await saving.attempt(file), isSaved: true });
      haptics.sent();
    } catch (error) {
      const reason = errorMessage(error);
      fail(error.isTemporary ? t('imports.cutOff', { reason }) : reason, { file, outcome });
    }
  }

  return {
    ...state,
    isChecking: checking.isPending,
    isSaving: saving.isPending,
    choose,
    checkAgain: () => check(state.file),
    save,
  };
}
