import { SetupError } from '../../config/settings.js';
import { formLine, printLines } from './lines.js';
import { appOf } from './profiles.js';
import { askQuestions } from './questions.js';

export async function showForms(options) {
  const forms = await appOf(options).getAll('/companion/assignments');
  printLines(
    forms.map((form, index) => `${index + 1}. ${formLine(form)} [${form.id}]`),
    'No forms to answer.',
  );
}

export async function answerForm(options, choice = '1') {
  const app = appOf(options);
  const forms = await app.getAll('/companion/assignments');
  if (forms.length === 0) throw new SetupError('No forms to answer.');
  const form = forms.find(({ id }) => id === choice) ?? forms[Number(choice) - 1];
  if (!form) {
    throw new SetupError(`There is no form ${choice}. Pick one from 1 to ${forms.length}.`);
  }
  console.log(formLine(form));
  const answers = await askQuestions(form.questions);
  await app.post(`/companion/assignments/${form.id}/submit`, { answers });
  console.log('Submitted, and filed in the patient’s timeline.');
}
