// A studio's diagnoses: terms from the bundled list, or free text.
import { searchTerms, termById, termNamed } from '../../rules/diagnosisTerms.js';
import { Refusal } from '../../rules/errors/index.js';
import { cutText, hasChinese, matchKey } from '../../rules/text.js';

const SOURCE = 'ICD-10';

const present = ({ labelKey, ...diagnosis }) => ({
  ...diagnosis,
  code: termById(diagnosis.conceptId)?.code ?? null,
});

const labelFor = (term, typed) => (hasChinese(typed) ? term.zh : term.en);

export const getDiagnosis = async (scope, id) => present(await scope.diagnoses.get(id));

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

/** The studio's one diagnosis for this term or label, made if it is new. */
export const findOrCreateDiagnosis = (scope, { id, label, conceptId }) =>
  scope.write(async () => {
    const term = conceptId ? termById(conceptId) : termNamed(label);
    if (conceptId && !term) throw new Refusal('unknown_term', { field: 'conceptId' });
    const labelKey = term ? matchKey(term.en) : cutText(matchKey(label), 100);
    const existing = await scope.diagnoses.findOne(
      term ? { conceptId: term.conceptId } : { labelKey },
    );
    if (existing) return present(existing);
    scope.changed(['diagnoses']);
    const naming = term
      ? { label: labelFor(term, label), conceptId: term.conceptId, source: SOURCE }
      : { label };
    return present(await scope.diagnoses.create({ id, labelKey, ...naming }));
  });
