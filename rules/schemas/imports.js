import { z } from 'zod';
import { ids, queryFlag } from './fields.js';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_ROWS = 20000;

export const importQuery = z.object({ dryRun: queryFlag });

export const inviteCodeExportSchema = z.object({ ids: ids(MAX_IMPORT_ROWS) });
