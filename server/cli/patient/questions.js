// Asks a form's questions one by one, at a terminal or from a pipe.
import readline from 'node:readline';
import { answersSchema, shownQuestions } from '../../../rules/followUps/answers.js';
import { unitOf } from '../../../rules/followUps/questions.js';
import { explainIssue } from '../../../rules/problems/index.js';
import { matchKey } from '../../../rules/text.js';
import { SetupError } from '../../config/settings.js';

const YES_NO = new Map([
  ...['y', 'yes', '是'].map(word => [word, true]),
  ...['n', 'no', '否'].map(word => [word, false]),
]);

const optionNamed = (typed, options) =>
  options.find(option => matchKey(option) === matchKey(typed));
const optionFor = (typed, { options }) =>
  optionNamed(typed, options) ?? options[matchKey(typed) - 1] ?? typed;
const numbered = ({ options }) =>
  options.map((option, index) => `${index + 1} ${option}`).join(', ');

const KINDS = {
  number: { hint: question => unitOf(question) ?? 'a number', read: typed => typed },
  text: { hint: () => 'text', read: typed => typed },
  yesno: { hint: () => 'y/n', read: typed => YES_NO.get(matchKey(typed)) ?? typed },
  single: { hint: numbered, read: optionFor },
  multi: {
    hint: question => `any of ${numbered(question)}`,
    read: (typed, question) =>
      (optionNamed(typed, question.options) ? [typed] : typed.split(/[,，、]/)).map(part =>
        optionFor(part, question),
      ),
  },
};

async function ask(question, lines) {
  const { id, text, type, required } = question;
  const { hint, read } = KINDS[type];
  for (;;) {
    process.stdout.write(`${text} (${hint(question)}${required ? '' : '; blank to skip'}) `);
    const { value: typed, done } = await lines.next();
    if (!process.stdin.isTTY) console.log(typed ?? '');
    if (done) throw new SetupError(`The input ended at "${text}". Nothing was submitted.`);
    const { data, error } = answersSchema([{ ...question, showIf: null }]).safeParse(
      { [id]: typed.trim() && read(typed, question) },
      { reportInput: true },
    );
    if (!error) return data[id];
    const problem = `"${text}": ${explainIssue(error.issues[0], 'en')}.`;
    // Asking a pipe again would put each later line against the wrong question.
    if (!process.stdin.isTTY) throw new SetupError(`${problem} Nothing was submitted.`);
    console.log(problem);
  }
}

export async function askQuestions(questions) {
  const reader = readline.createInterface({ input: process.stdin });
  const lines = reader[Symbol.asyncIterator]();
  const answers = {};
  try {
    for (const question of questions) {
      if (shownQuestions(questions, answers).includes(question)) {
        answers[question.id] = await ask(question, lines);
      }
    }
    return answers;
  } finally {
    reader.close();
  }
}
