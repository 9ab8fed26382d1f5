import { AuditScreen } from './AuditScreen';

export default { screens: { Audit: { path: 'audit', component: AuditScreen } } };
