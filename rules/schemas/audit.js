import { z } from 'zod';
import { id, optional, pageQuery } from './fields.js';

export const AUDIT_ACTIONS = [
  'opened',
  'created',
  'imported',
  'changed',
  'retracted',
  'archived',
  'restored',
  'exported',
  'deleted',
];

export const auditQuery = pageQuery.extend({
  patientId: optional(id),
  action: optional(z.enum(AUDIT_ACTIONS)),
});
