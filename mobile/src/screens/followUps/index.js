import { FollowUpsScreen } from './FollowUpsScreen';
import { SendFollowUpScreen } from './SendFollowUpScreen';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplatesScreen } from './TemplatesScreen';

export default {
  screens: {
    FollowUps: { path: 'follow-ups', component: FollowUpsScreen },
    SendFollowUp: { path: 'follow-ups/send', component: SendFollowUpScreen },
    Templates: { path: 'templates', component: TemplatesScreen },
    NewTemplate: { path: 'templates/new', component: TemplateEditorScreen },
    EditTemplate: { path: 'templates/:templateId', component: TemplateEditorScreen },
  },
};
