import { z } from 'zod';
import { lateEditFields } from './edits.js';
import { clientId, date, imageUrl, optional, text, withProblem } from './fields.js';

export const RECORD_TYPES = ['visit', 'ecg', 'medication_change', 'event', 'note'];

export const RHYTHMS = ['AF', 'sinus', 'other'];

export const SUMMARY_LIMIT = 2000;

// The specification spells these "ECG" and "medication change"; callers may too.
const spelledAsId = value =>
  typeof value === 'string' ? value.toLowerCase().replace(/[ -]/, '_') : value;

const recordFields = z.object({
  date,
  type: z.preprocess(spelledAsId, z.enum(RECORD_TYPES)),
  rhythm: optional(z.enum(RHYTHMS)),
  symptoms: text(5000).optional(),
  medications: text(5000).optional(),
  attachmentUrl: optional(imageUrl),
});

/** A note filed from a follow-up changes only with its answers, and a concern's note never. */
export const isEditableRecord = ({ origin }) => !['followUp', 'concern'].includes(origin?.kind);

// Of a record that was filed from a consultation.
const summary = text(SUMMARY_LIMIT).optional();

/** In the form, a picture may still be on the device alone. */
const recordFormSchema = recordFields.extend({ summary, attachmentUrl: optional(z.string()) });

export const RECORD_FIELDS = Object.keys(recordFormSchema.shape);

const hasContent = record =>
  ['rhythm', 'symptoms', 'medications', 'attachmentUrl', 'summary'].some(field => record[field]);

export const newRecordFormSchema = recordFormSchema.refine(
  hasContent,
  withProblem('empty_record', ['symptoms']),
);

/** An edit cannot empty a record. Quoted lines are content, and one stored empty may stay so. */
export const editRecordFormSchema = record =>
  hasContent(record) && !record.origin?.lines?.length ? newRecordFormSchema : recordFormSchema;

export const recordSchema = recordFields.extend({ id: clientId });

export const recordPatchSchema = recordFields.extend({ summary, ...lateEditFields }).partial();
