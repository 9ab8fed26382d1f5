/** The names of an audience's tags and diagnoses, as a broadcast keeps them. */
export async function groupNamesOf(scope, { type, ids, exclude }) {
  const tagsNamed = async id =>
    (await scope.tags.findAll({ id }, { orderBy: ['nameKey'] })).map(tag => tag.name);
  const columns = 'label, conceptId';
  return {
    tags: type === 'tag' ? await tagsNamed(ids) : [],
    diagnoses: type === 'diagnosis' ? await scope.diagnoses.findAll({ id: ids }, { columns }) : [],
    excludedTags: await tagsNamed(exclude?.tagIds ?? []),
  };
}
