// The phone's copy of the patient list comes in parts, by the start of each patient's id.
import { z } from 'zod';
import { pageQuery } from './fields.js';

export const PART_LENGTH = 2;

const part = z.string().regex(new RegExp(`^[0-9a-f]{${PART_LENGTH}}$`));

export const patientCopyQuery = pageQuery.extend({ from: part, to: part });
