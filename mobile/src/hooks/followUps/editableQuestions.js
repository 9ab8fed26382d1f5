// Questions as the editor holds them. Conditions and attention rules name an option by its entry
// in `optionKeys`, so that they stay with it while its wording is retyped.
import pick from 'lodash/pick';
import { v4 as uuid } from 'uuid';
import { hasOptions } from 'rules/followUps/questions.js';

export const newKey = () => uuid().slice(0, 8);

const NO_LEVELS = { level: 'review', urgentBelow: null, urgentFrom: null };
const NO_ATTENTION = { answers: [], below: null, above: null, ...NO_LEVELS };
const NOT_A_NUMBER = { min: null, max: null, unit: null, decimals: null, vital: null };
const BLANK = {
  ...NOT_A_NUMBER,
  text: '',
  type: 'yesno',
  options: [],
  required: false,
  showIf: null,
};

export const toEditable = (question = {}) => ({
  ...BLANK,
  id: newKey(),
  ...question,
  optionKeys: [...(question.options ?? [])],
  // While false, the vital is guessed from the wording.
  isVitalChosen: Boolean(question.text),
  attention: { ...NO_ATTENTION, ...question.attention },
});

/** A stored draft's rule may have no levels. It then takes those of the `saved` question. */
export function attentionWithLevels({ id, type, attention }, saved = []) {
  const same = saved.find(question => question.id === id && question.type === type);
  return { ...NO_LEVELS, ...pick(same?.attention, Object.keys(NO_LEVELS)), ...attention };
}

/** The question with keys in place of its options' wording, as `linkBrokenBy` expects. */
export const byKeys = question => ({ ...question, options: question.optionKeys });

export const wordingOf = (question, key) =>
  question?.options[question.optionKeys.indexOf(key)] ?? key;

/** The question's rule, with its options named by their wording. */
export const attentionOf = question => ({
  ...question.attention,
  answers: question.attention.answers.map(key => wordingOf(question, key)),
});

export const fromEditable = questions =>
  questions.map(question => {
    const { optionKeys, isVitalChosen, showIf, ...rest } = question;
    const parent = showIf && questions.find(({ id }) => id === showIf.questionId);
    return {
      ...rest,
      showIf: showIf && { ...showIf, equals: wordingOf(parent, showIf.equals) },
      attention: attentionOf(question),
    };
  });

export const withOption = question => ({
  ...question,
  options: [...question.options, ''],
  optionKeys: [...question.optionKeys, newKey()],
});

export function withoutOption(question, place) {
  const others = list => list.filter((_, index) => index !== place);
  const { options, optionKeys, attention } = question;
  return {
    ...question,
    options: others(options),
    optionKeys: others(optionKeys),
    attention: {
      ...attention,
      answers: attention.answers.filter(key => key !== optionKeys[place]),
    },
  };
}

/** Keeps what still makes sense for the new type. */
export function withType(question, type) {
  if (type === question.type || (hasOptions(type) && hasOptions(question.type))) {
    return { ...question, type };
  }
  const bare = {
    ...question,
    ...NOT_A_NUMBER,
    type,
    options: [],
    optionKeys: [],
    attention: { ...NO_ATTENTION },
  };
  return hasOptions(type) ? withOption(withOption(bare)) : bare;
}
