// Follow-up templates. An edit adds a version; a form that has opened to its patient never changes.
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import { Refusal } from '../../../rules/errors/index.js';
import { starterForm } from '../../../rules/followUps/starters.js';
import { templateSchema } from '../../../rules/schemas/templates.js';

const NEWEST_VERSION = {
  columns: 'templates.*, template_versions.title, template_versions.questions',
  join: 'JOIN template_versions ON template_versions.templateId = templates.id AND template_versions.version = templates.version',
};

/** Joins an assignment's `title` and `questions`. LEFT makes the database start from the assignments. */
export const WITH_VERSION = `LEFT JOIN template_versions ON template_versions.templateId = assignments.templateId
  AND template_versions.version = assignments.templateVersion`;

/** The starter form as it now ships, for a template whose `starter` is such as "ablation zh". */
export const currentStarter = memoize(starter =>
  templateSchema.parse(starterForm(...starter.split(' '))),
);

function present(row) {
  const { starter, version, title } = row;
  const questions = JSON.parse(row.questions);
  // Parsing fills in the defaults that an earlier release did not store.
  const hasStarterUpdate =
    Boolean(starter) &&
    version === 1 &&
    !isEqual(templateSchema.parse({ title, questions }), currentStarter(starter));
  return { ...row, questions, hasStarterUpdate };
}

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

/** Retired or not: series and plans go on with a retired template's last version. */
export const newestVersions = async (scope, ids) =>
  (await scope.templates.findAll({ id: uniq(ids) }, NEWEST_VERSION)).map(present);

/** Returns a function from one of these assignments to the `{title, questions}` it was sent with. */
export async function formsOf(scope, assignments) {
  const versions = await scope.templateVersions.findAll({
    templateId: uniq(assignments.map(({ templateId }) => templateId)),
    version: uniq(assignments.map(({ templateVersion }) => templateVersion)),
  });
  const forms = new Map(
    versions.map(({ templateId, version, title, questions }) => [
      `${templateId} ${version}`,
      { title, questions },
    ]),
  );
  return ({ templateId, templateVersion }) => forms.get(`${templateId} ${templateVersion}`);
}

async function addVersion(scope, templateId, version, { title, questions }) {
  await scope.templateVersions.create({ templateId, version, title, questions });
  scope.changed(['templates']);
  return getTemplate(scope, templateId);
}

export async function createTemplate(scope, input) {
  const { id } = await scope.templates.create({ ...input, version: 1 });
  return addVersion(scope, id, 1, input);
}

export async function updateTemplate(scope, id, { version: editedVersion, ...changes }) {
  const template = await getTemplate(scope, id);
  const edited = { ...template, ...changes };
  if (isEqual(edited, template)) return template;
  if (editedVersion && editedVersion !== template.version) {
    throw new Refusal('template_changed', { version: template.version });
  }
  const { version } = await scope.templates.save(template, { version: template.version + 1 });
  await scope.assignments.update(
    { templateId: id, state: 'pending' },
    { templateVersion: version },
    { where: ['opensOn > :today'], params: { today: scope.today() } },
  );
  return addVersion(scope, id, version, edited);
}

/** Running series go on with its last version, but nobody new is enrolled. */
export async function retireTemplate(scope, id) {
  await scope.templates.save(await getTemplate(scope, id), { retiredAt: scope.now() });
  await scope.enrolmentRules.destroy({ templateId: id });
  scope.changed(['templates']);
}
