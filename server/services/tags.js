import { Refusal } from '../../rules/errors/index.js';
import { TAG_COLORS } from '../../rules/schemas/tags.js';
import { matchKey } from '../../rules/text.js';
import { countMembers, forgetCounts } from './patients/counts.js';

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

export const createTag = (scope, input) =>
  scope.write(async () => {
    const nameKey = await freeNameKey(scope, input.name);
    const color = input.color ?? TAG_COLORS[(await scope.tags.count({})) % TAG_COLORS.length];
    scope.changed(['tags']);
    return present(await scope.tags.create({ ...input, nameKey, color }));
  });

export const updateTag = (scope, id, changes) =>
  scope.write(async () => {
    const tag = await scope.tags.get(id);
    const nameKey = changes.name && (await freeNameKey(scope, changes.name, id));
    scope.changed(['tags']);
    return present(await scope.tags.save(tag, { ...changes, nameKey }));
  });

export const deleteTag = (scope, id) =>
  scope.write(async () => {
    await scope.tags.get(id);
    await scope.tags.destroy({ id });
    await forgetCounts(scope, { type: 'tag', id });
    scope.changed(['tags', 'patients']);
  });
