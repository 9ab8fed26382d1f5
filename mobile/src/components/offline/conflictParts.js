import { GROUP_EDITS } from 'rules/groupEdits.js';
import { Thumbnail } from '../images/Thumbnail';
import { fieldLabel, fieldText } from './editedFields';

const CHOICES = ['type', 'rhythm', 'sex', 'status'];

// Anything else reads as it is typed, which may not be a valid date yet.
function showing(field) {
  if (field === 'attachmentUrl') return url => url && <Thumbnail url={url} />;
  return CHOICES.includes(field) ? value => fieldText(field, value) : undefined;
}

/** A field as useEditForm and ConflictSheet need it described. */
export const partOf = field => ({
  label: fieldLabel(field),
  show: showing(field),
  isSet: field in GROUP_EDITS,
});

export const partsOf = fields => Object.fromEntries(fields.map(field => [field, partOf(field)]));
