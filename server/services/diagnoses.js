// A studio's diagnoses: terms from the bundled list, or free text.
import { searchTerms, termById, termNamed } from '../../rules/diagnosisTerms.js';
import { Refusal } from '../../rules/errors/index.js';
import { cutText, hasChinese, matchKey } from '../../rules/text.js';
import { countMembers } from './patients/counts.js';

const SOURCE = 'ICD-10';

const present = ({ labelKey, ...diagnosis }) => ({
  ...diagnosis,
  code: termById(diagnosis.conceptId)?.code ?? null,
});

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

/** It keeps its code, unless the new label is another term's name. */
export async function renameDiagnosis(scope, id, { label }) {
  const diagnosis = await scope.diagnoses.get(id);
  const naming = namingOf(termNamed(label), label);
  const holder = await findNamed(scope, naming);
  if (holder && holder.id !== id) {
    throw new Refusal('diagnosis_name_taken', { field: 'label', label: holder.label });
  }
  scope.changed(['diagnoses']);
  return present(await scope.diagnoses.save(diagnosis, { ...naming, ...(holder && { label }) }));
}

export async function deleteDiagnosis(scope, id) {
  await scope.diagnoses.get(id);
  await scope.diagnoses.destroy({ id });
  scope.changed(['diagnoses', 'patients']);
}
