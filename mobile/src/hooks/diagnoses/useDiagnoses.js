import { keepPreviousData } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { diagnosisName } from 'rules/diagnosisTerms.js';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/diagnoses';
import { reloadSubjects } from '../../api/queryClient';
import { useAction } from '../common/useAction';
import { useQuery } from '../common/useQuery';
import { useGroupRemoval } from '../tags/useGroupRemoval';

/** Gives each diagnosis a `name` in the user's language. */
function useNaming() {
  const { language } = useTranslation().i18n;
  return useCallback(
    list => list.map(diagnosis => ({ ...diagnosis, name: diagnosisName(diagnosis, language) })),
    [language],
  );
}

export const useDiagnoses = () =>
  useQuery({ queryKey: [SUBJECTS.diagnoses], queryFn: api.listDiagnoses, select: useNaming() });

export const useDiagnosisSearch = q =>
  useQuery({
    queryKey: [SUBJECTS.diagnoses, { q }],
    queryFn: async () => (await api.searchDiagnoses(q)).items,
    select: useNaming(),
    placeholderData: keepPreviousData,
  });

export const useCreateDiagnosis = () =>
  useAction(api.createDiagnosis, { onSuccess: () => reloadSubjects([SUBJECTS.diagnoses]) });

export const useDeleteDiagnosis = () => useGroupRemoval(SUBJECTS.diagnoses, api.deleteDiagnosis);
