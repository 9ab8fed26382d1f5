// Follow-up templates. An edit adds a version; nothing that was sent ever changes.
import isEqual from 'lodash/isEqual.js';
import { Refusal } from '../../../rules/errors/index.js';

const NEWEST_VERSION = {
  columns: 'templates.*, template_versions.title, template_versions.questions',
  join: 'JOIN template_versions ON template_versions.templateId = templates.id AND template_versions.version = templates.version',
};

const present = row => ({ ...row, questions: JSON.parse(row.questions) });

export const listTemplates = (scope, page) =>
  scope.templates.page(
    {
      ...NEWEST_VERSION,
      match: { retiredAt: null },
      orderBy: ['templates.createdAt', 'templates.id'],
      descending: true,
      present,
    },
    page,
  );

export async function getTemplate(scope, id) {
  const template = await scope.templates.findOne({ id, retiredAt: null }, NEWEST_VERSION);
  if (!template) throw new Refusal('not_found');
  return present(template);
}

async function addVersion(scope, templateId, version, { title, questions }) {
  await scope.templateVersions.create({ templateId, version, title, questions });
  scope.changed(['templates']);
  return getTemplate(scope, templateId);
}

export const createTemplate = (scope, input) =>
  scope.write(async () => {
    const { id } = await scope.templates.create({ id: input.id, version: 1 });
    return addVersion(scope, id, 1, input);
  });

export const updateTemplate = (scope, id, changes) =>
  scope.write(async () => {
    const template = await getTemplate(scope, id);
    const edited = { ...template, ...changes };
    if (isEqual(edited, template)) return template;
    const { version } = await scope.templates.save(template, { version: template.version + 1 });
    return addVersion(scope, id, version, edited);
  });

/** Running series go on with its last version. */
export const retireTemplate = (scope, id) =>
  scope.write(async () => {
    await scope.templates.save(await getTemplate(scope, id), { retiredAt: scope.now() });
    scope.changed(['templates']);
  });
