import { z } from 'zod';
import { GROUP_EDIT_FIELDS } from '../groupEdits.js';
import { hasValidCheckCharacter, isResidentId } from '../idNumber.js';
import { parsePhone } from '../phone.js';
import { compact } from '../text.js';
import { lateEditFields } from './edits.js';
import {
  clientId,
  code,
  date,
  id,
  ids,
  line,
  optional,
  pageQuery,
  readWith,
  searchText,
  wholeNumber,
  withProblem,
} from './fields.js';

export const SEXES = ['M', 'F', 'other'];

const status = z.enum(['active', 'archived']);

const idNumber = z
  .string()
  .overwrite(typed => compact(typed).replace(/-/g, '').toUpperCase())
  .refine(value => /^[A-Z0-9()]{5,30}$/.test(value), withProblem('bad_id_number'))
  .refine(
    value => !isResidentId(value) || hasValidCheckCharacter(value),
    withProblem('bad_id_check'),
  );

const patientFields = z.object({
  name: line(80),
  sex: z.enum(SEXES),
  birthDate: date,
  phone: readWith(parsePhone, 'bad_phone'),
  idNumber: optional(idNumber),
  diagnosisIds: ids(50).optional(),
  tagIds: ids(50).optional(),
  chadsVasc: optional(wholeNumber({ min: 0, max: 9 })),
});

export const patientSchema = patientFields.extend({ id: clientId });

const groupEdits = Object.fromEntries(GROUP_EDIT_FIELDS.map(field => [field, ids(50)]));

export const groupListsSchema = patientFields.pick({ tagIds: true, diagnosisIds: true });

export const patientPatchSchema = patientFields
  .extend({ status, ...groupEdits, ...lateEditFields })
  .partial();

export const duplicateCheckSchema = patientFields
  .pick({ name: true, birthDate: true, idNumber: true })
  .extend({ exceptId: optional(id) });

export const patientDeleteSchema = z.object({ confirmName: line(80) });

export const patientQuery = pageQuery.extend({
  q: searchText,
  tag: optional(id),
  diagnosis: optional(id),
  status: optional(status),
});

export const linkSchema = z.object({ inviteCode: code(6), birthDate: date });
