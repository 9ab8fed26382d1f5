// A form's questions on one scrolling page, as the patient's app asks them.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shownQuestions } from 'rules/followUps/answers.js';
import { answerText } from 'rules/followUps/note.js';
import { choicesOf, unitOf } from 'rules/followUps/questions.js';
import { toAnswers, toEntries, withEntries } from '../../hooks/followUps/answerEntries';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { joinDetails } from '../../i18n/format';
import { Text } from '../common';
import { ChoiceField, TextField } from '../forms';

const isSet = bound => bound != null && bound !== '';

function NumberField({ question, ...field }) {
  const { t } = useTranslation();
  const { min, max, decimals } = question;
  const unit = unitOf(question);
  const hint = joinDetails(
    isSet(min) && t('followUps.answers.atLeast', { min }),
    isSet(max) && t('followUps.answers.atMost', { max }),
  );
  // The number pads have no minus sign.
  const keys =
    min < 0
      ? { keyboardType: 'numbers-and-punctuation' }
      : { inputMode: decimals === 0 ? 'numeric' : 'decimal' };
  return (
    <TextField {...field} {...keys} hint={hint} right={unit && <Text color="muted">{unit}</Text>} />
  );
}

function AnswerField({ question, ...rest }) {
  const { t, i18n } = useTranslation();
  const { text, type, required } = question;
  const field = { ...rest, label: text, isOptional: !required };
  if (type === 'number') return <NumberField question={question} {...field} />;
  if (type === 'text') return <TextField {...field} multiline />;
  return (
    <ChoiceField
      {...field}
      picks={type === 'multi' ? 'many' : 'one'}
      hint={type === 'multi' ? t('followUps.answers.pickAny') : undefined}
      options={choicesOf(question).map(answer => ({
        value: answer,
        label: answerText({ answer }, i18n.language),
      }))}
    />
  );
}

export function AnswerFields({ form, questions }) {
  const entries = useWatch({ control: form.control, name: 'entries' });
  return shownQuestions(questions, toAnswers(questions, entries)).map(question => (
    <AnswerField
      key={question.id}
      form={form}
      name={`entries.${questions.indexOf(question)}`}
      question={question}
    />
  ));
}

/** Can be tried out; nothing is saved. */
export function FormPreview({ questions }) {
  const form = useSchemaForm(withEntries(questions), { entries: toEntries(questions) });
  return <AnswerFields form={form} questions={questions} />;
}
