// A studio's diagnoses: terms from the bundled list, or free text.
import { randomUUID } from 'node:crypto';
import { searchTerms, termAfterRenaming, termById, termNamed } from '../../rules/diagnosisTerms.js';
import { Refusal } from '../../rules/errors/index.js';
import { cutText, hasChinese, matchKey } from '../../rules/text.js';
import { inSlices } from './common/slices.js';
import { audiencesLosing, effectsOfMerging } from './dependents.js';
import { applyEnrolmentRules } from './followUps/enrolment.js';
import { refreshGroupNames, replaceInAudiences } from './groupAudiences.js';
import { countMembers } from './patients/counts.js';
import { memberIdsOf } from './patients/groups.js';
import { recordGroupChange } from './versions/groupChanges.js';

const SOURCE = 'ICD-10';

const present = ({ labelKey, ...diagnosis }) => ({
  ...diagnosis,
  code: termById(diagnosis.conceptId)?.code ?? null,
});

const groupOf = id => ({ type: 'diagnosis', id });

const labelFor = (term, typed) => (hasChinese(typed) ? term.zh : term.en);

export const getDiagnosis = async (scope, id) => present(await scope.diagnoses.get(id));

export const getDiagnosisWithCount = async (scope, id) => ({
  ...(await getDiagnosis(scope, id)),
  patientCount: await countMembers(scope, { type: 'diagnosis', id }),
});

/** Without `q`, the studio's own. With it, matching terms too; one not yet in use has no id. */
export async function listDiagnoses(scope, { q, ...page }) {
  if (!q) return scope.diagnoses.page({ orderBy: ['labelKey'], present }, page);
  const own = await scope.diagnoses.findAll({}, { orderBy: ['labelKey'] });
  const terms = searchTerms(q).map(
    term =>
      own.find(({ conceptId }) => conceptId === term.conceptId) ?? {
        id: null,
        label: labelFor(term, q),
        conceptId: term.conceptId,
        source: SOURCE,
      },
  );
  const typed = own.filter(({ label }) => matchKey(label).includes(matchKey(q)));
  return {
    items: [...new Set([...terms, ...typed])].slice(0, page.limit).map(present),
    nextCursor: null,
  };
}

const namingOf = (term, label) =>
  term
    ? {
        label: labelFor(term, label),
        labelKey: matchKey(term.en),
        conceptId: term.conceptId,
        source: SOURCE,
      }
    : { label, labelKey: cutText(matchKey(label), 100) };

const findNamed = (scope, { conceptId, labelKey }) =>
  scope.diagnoses.findOne(conceptId ? { conceptId } : { labelKey });

/** The studio's one diagnosis for this term or label, made if it is new. */
export async function findOrCreateDiagnosis(scope, { id, label, conceptId }) {
  const term = conceptId ? termById(conceptId) : termNamed(label);
  if (conceptId && !term) throw new Refusal('unknown_term', { field: 'conceptId' });
  const naming = namingOf(term, label);
  const existing = await findNamed(scope, naming);
  if (existing) return present(existing);
  scope.changed(['diagnoses']);
  return present(await scope.diagnoses.create({ id, ...naming }));
}

/**
 * What a new label makes of a diagnosis. It is `redefined` if it stops being the term that it was.
 * `holder` is another diagnosis that has this label or term already.
 */
async function planRenaming(scope, id, { label, keepsCode }) {
  const diagnosis = await scope.diagnoses.get(id);
  const term = termAfterRenaming(diagnosis, label, keepsCode);
  const isSameTerm = term?.conceptId === diagnosis.conceptId;
  const naming = namingOf(termNamed(label), label);
  const holder = await findNamed(scope, naming);
  return {
    diagnosis,
    changes: isSameTerm ? { ...naming, label } : { conceptId: null, source: null, ...naming },
    isRedefined: Boolean(diagnosis.conceptId) && !isSameTerm,
    holder: holder?.id === id ? null : holder,
  };
}

/** The `outcome` is `renamed`, `redefined` or `merge`; `result` is the diagnosis that there would be. */
export async function previewRenaming(scope, id, input) {
  const { diagnosis, changes, isRedefined, holder } = await planRenaming(scope, id, input);
  if (holder) {
    const effects = await effectsOfMerging(scope, groupOf(id), groupOf(holder.id));
    return { outcome: 'merge', result: present(holder), ...effects };
  }
  const result = present({ ...diagnosis, ...changes });
  return isRedefined
    ? { outcome: 'redefined', result, ...(await audiencesLosing(scope, groupOf(id))) }
    : { outcome: 'renamed', result, items: [] };
}

export const patientsWithDiagnosis = (scope, diagnosisId) =>
  memberIdsOf(scope, groupOf(diagnosisId));

/** For patients whose own diagnoses stay as they are, while the rules' audiences change. */
const reapplyRules = (scope, patientIds) =>
  inSlices(patientIds, slice => applyEnrolmentRules(scope, slice));

export async function renameDiagnosis(scope, id, input) {
  const { diagnosis, changes, isRedefined, holder } = await planRenaming(scope, id, input);
  if (holder) {
    const { id: holderId, label } = holder;
    throw new Refusal('diagnosis_name_taken', { field: 'label', label, holderId });
  }
  const renamed = await scope.diagnoses.save(diagnosis, changes);
  await recordGroupChange(scope, 'diagnosis', diagnosis, renamed);
  if (isRedefined) {
    // What was meant for the old condition now names nothing, just as after a deletion.
    await replaceInAudiences(scope, groupOf(id), randomUUID());
    await reapplyRules(scope, await patientsWithDiagnosis(scope, id));
  }
  await refreshGroupNames(scope, groupOf(id));
  scope.changed(['diagnoses']);
  return present(renamed);
}

async function destroy(scope, id) {
  await scope.diagnoses.destroy({ id });
  scope.changed(['diagnoses', 'patients']);
}

/** Its patients, enrolment rules and scheduled notices pass to the other diagnosis. */
export async function mergeDiagnosis(scope, id, { intoId }) {
  const diagnosis = await scope.diagnoses.get(id);
  const into = await getDiagnosis(scope, intoId);
  if (intoId === id) return into;
  await recordGroupChange(scope, 'diagnosis', diagnosis, into);
  const staying = await patientsWithDiagnosis(scope, intoId);
  const moving = await scope.patientDiagnoses.findAll({ diagnosisId: id });
  const hasBoth = new Set(staying);
  await scope.patientDiagnoses.createMany(
    moving
      .filter(({ patientId }) => !hasBoth.has(patientId))
      .map(link => ({ ...link, diagnosisId: intoId })),
  );
  await replaceInAudiences(scope, groupOf(id), intoId);
  await refreshGroupNames(scope, groupOf(intoId));
  await destroy(scope, id);
  await reapplyRules(scope, staying);
  return into;
}

export async function deleteDiagnosis(scope, id) {
  await recordGroupChange(scope, 'diagnosis', await scope.diagnoses.get(id));
  await destroy(scope, id);
}
