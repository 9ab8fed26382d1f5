import { useLivePatientDetails, useWaitingCount } from '../../hooks/followUps/useWorklist';
import { CorrectionScreen, FillInScreen } from './AnswersScreens';
import { FollowUpScreen } from './FollowUpScreen';
import { PlanEditorScreen } from './PlanEditorScreen';
import { SendFollowUpScreen } from './SendFollowUpScreen';
import { StarterFormsScreen } from './StarterFormsScreen';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplateScreen } from './TemplateScreen';
import { TemplatesScreen } from './TemplatesScreen';
import { WorklistScreen } from './WorklistScreen';

export default {
  screens: {
    FollowUps: { path: 'follow-ups', component: WorklistScreen },
    SendFollowUp: { path: 'follow-ups/send', component: SendFollowUpScreen },
    FollowUp: { path: 'follow-ups/:assignmentId', component: FollowUpScreen },
    FillInFollowUp: { path: 'follow-ups/:assignmentId/fill', component: FillInScreen },
    CorrectFollowUp: { path: 'follow-ups/:assignmentId/correct', component: CorrectionScreen },
    Templates: { path: 'templates', component: TemplatesScreen },
    NewTemplate: { path: 'templates/new', component: TemplateEditorScreen },
    StarterForms: { path: 'templates/starters', component: StarterFormsScreen },
    Template: { path: 'templates/:templateId', component: TemplateScreen },
    EditTemplate: { path: 'templates/:templateId/edit', component: TemplateEditorScreen },
    NewPlan: { path: 'plans/new', component: PlanEditorScreen },
    EditPlan: { path: 'plans/:planId', component: PlanEditorScreen },
  },
  useLiveUpdates: useLivePatientDetails,
  useBadges: () => ({ Patients: useWaitingCount() }),
  screenForAlert: ({ assignmentId }) => assignmentId && ['FollowUp', { assignmentId }],
};
