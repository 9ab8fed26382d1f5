import { Refusal } from '../../rules/errors/index.js';
import { TAG_COLORS } from '../../rules/schemas/tags.js';
import { matchKey } from '../../rules/text.js';
import { keepTagExcluded } from './followUps/enrolment.js';
import { countMembers } from './patients/counts.js';
import { recordGroupChange } from './versions/groupChanges.js';

const present = ({ nameKey, ...tag }) => tag;

export const listTags = (scope, page) => scope.tags.page({ orderBy: ['nameKey'], present }, page);

export const getTag = async (scope, id) => present(await scope.tags.get(id));

export const getTagWithCount = async (scope, id) => ({
  ...(await getTag(scope, id)),
  patientCount: await countMembers(scope, { type: 'tag', id }),
});

async function freeNameKey(scope, name, ownId) {
  const nameKey = matchKey(name);
  const holder = await scope.tags.findOne({ nameKey });
  if (holder && holder.id !== ownId) throw new Refusal('tag_name_taken', { field: 'name' });
  return nameKey;
}

export async function createTag(scope, input) {
  const nameKey = await freeNameKey(scope, input.name);
  const color = input.color ?? TAG_COLORS[(await scope.tags.count({})) % TAG_COLORS.length];
  scope.changed(['tags']);
  return present(await scope.tags.create({ ...input, nameKey, color }));
}

export async function updateTag(scope, id, changes) {
  const tag = await scope.tags.get(id);
  const nameKey = changes.name && (await freeNameKey(scope, changes.name, id));
  scope.changed(['tags']);
  const saved = await scope.tags.save(tag, { ...changes, nameKey });
  await recordGroupChange(scope, 'tag', tag, saved);
  return present(saved);
}

export async function deleteTag(scope, id) {
  await recordGroupChange(scope, 'tag', await scope.tags.get(id));
  await keepTagExcluded(scope, id);
  await scope.tags.destroy({ id });
  scope.changed(['tags', 'patients']);
}
