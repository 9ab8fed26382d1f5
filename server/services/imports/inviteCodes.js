// Invite codes as a spreadsheet, for handing out. It leaves out the birth date, which is the other
// half of what links an app.
import keyBy from 'lodash/keyBy.js';
import { Refusal } from '../../../rules/errors/index.js';
import { inSlices } from '../common/slices.js';
import { toCsv } from '../common/spreadsheet.js';

export const AWAITS_LINK = { status: 'active', linkedPatientUserId: null };

const HEADINGS = { en: ['Name', 'Phone', 'Invite code'], zh: ['姓名', '联系电话', '邀请码'] };

// The spaces keep a spreadsheet from taking 2E3456 or 01062345678 for a number. Linking ignores them.
const rowOf = ({ name, phone, inviteCode }) => [
  name,
  phone.replace(/(\d{4})(\d{4})$/, ' $1 $2').trim(),
  inviteCode.replace(/.{3}/, '$& '),
];

/** In the order of `ids`, for those who are active and have not linked an app yet. */
export async function exportInviteCodes(scope, { ids, language }) {
  const parts = [];
  await inSlices(ids, async slice => {
    const columns = 'id, name, phone, inviteCode';
    const found = keyBy(
      await scope.patients.findAll({ id: slice, ...AWAITS_LINK }, { columns }),
      'id',
    );
    const rows = slice.filter(id => Object.hasOwn(found, id)).map(id => rowOf(found[id]));
    if (rows.length > 0) parts.push(toCsv(rows, { isFirstPart: false }));
  });
  if (parts.length === 0) throw new Refusal('not_found');
  return toCsv([HEADINGS[language]]) + parts.join('');
}
