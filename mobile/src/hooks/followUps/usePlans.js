// Plans and enrolment rules show templates' titles, so they reload with that subject.
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/followUps';
import { useAction } from '../common/useAction';
import { useQuery } from '../common/useQuery';
import { useSave } from '../common/useSave';

const RELOADS = { reloads: [SUBJECTS.templates, SUBJECTS.assignments] };

export const usePlans = () =>
  useQuery({ queryKey: [SUBJECTS.templates, { view: 'plans' }], queryFn: api.listPlans });

export const usePlan = planId =>
  useQuery({
    queryKey: [SUBJECTS.templates, { planId }],
    queryFn: () => api.getPlan(planId),
    enabled: Boolean(planId),
  });

export const useSavePlan = planId =>
  useSave(planId, { create: api.createPlan, update: api.updatePlan }, RELOADS);

export const useRetirePlan = () => useAction(api.retirePlan, RELOADS);

export const useStopPlan = () => useAction(api.stopPlan, RELOADS);

export const useEnrolmentRules = () =>
  useQuery({ queryKey: [SUBJECTS.templates, { view: 'rules' }], queryFn: api.listEnrolmentRules });

export const useDeleteEnrolmentRule = () => useAction(api.deleteEnrolmentRule, RELOADS);
