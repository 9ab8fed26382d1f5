// The studio's reusable notices.
import { Refusal } from '../../../rules/errors/index.js';
import { cutText, matchKey } from '../../../rules/text.js';
import { attachImage } from '../images/access.js';

const present = ({ titleKey, ...notice }) => notice;

export const listSavedNotices = (scope, page) =>
  scope.savedNotices.page({ orderBy: ['titleKey'], present }, page);

export const getSavedNotice = async (scope, id) => present(await scope.savedNotices.get(id));

async function checkedColumns(scope, notice) {
  const titleKey = cutText(matchKey(notice.title), 100);
  const holder = await scope.savedNotices.findOne({ titleKey });
  if (holder && holder.id !== notice.id) throw new Refusal('saved_title_taken', { field: 'title' });
  await attachImage(scope, notice.imageUrl);
  scope.changed(['savedNotices']);
  return { ...notice, titleKey };
}

export const saveNotice = async (scope, input) =>
  present(await scope.savedNotices.create(await checkedColumns(scope, input)));

export async function editSavedNotice(scope, id, changes) {
  const notice = await scope.savedNotices.get(id);
  const columns = await checkedColumns(scope, { ...notice, ...changes });
  return present(await scope.savedNotices.save(notice, columns));
}

export async function deleteSavedNotice(scope, id) {
  await scope.savedNotices.get(id);
  await scope.savedNotices.destroy({ id });
  scope.changed(['savedNotices']);
}
