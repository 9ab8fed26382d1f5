import fc from 'fast-check';
import { daysBetween } from '../calendar.js';
import { answersSchema } from '../followUps/answers.js';
import { successorDates } from '../followUps/dueDates.js';
import { noteBody } from '../followUps/note.js';
import { proposeVital } from '../followUps/vitalAnswers.js';
import { templateSchema } from '../schemas/templates.js';
import { calendarDate, forAll } from './support/properties.js';

const { questions } = templateSchema.parse({
  title: 'Check',
  questions: [
    { id: 'bled', text: 'Bleeding', type: 'yesno' },
    {
      id: 'where',
      text: 'Where',
      type: 'multi',
      options: ['Gums', 'Nose'],
      showIf: { questionId: 'bled', equals: true },
    },
    {
      id: 'minutes',
      text: 'Minutes',
      type: 'number',
      showIf: { questionId: 'where', equals: 'Nose' },
    },
  ],
});
const schema = answersSchema(questions);

test('a successor opens at most a week ahead, and after the previous due date', () =>
  forAll(calendarDate, fc.integer({ min: 1, max: 730 }), (dueDate, recurrenceDays) => {
    const next = successorDates({ dueDate, recurrenceDays });
    expect(daysBetween(dueDate, next.dueDate)).toBe(recurrenceDays);
    expect(daysBetween(next.opensOn, next.dueDate)).toBe(Math.min(7, recurrenceDays - 1));
  }));

test('an answer is kept only while its whole chain of conditions holds', () =>
  forAll(
    fc.boolean(),
    fc.shuffledSubarray(['Gums', 'Nose']),
    fc.nat(99),
    (bled, where, minutes) => {
      const answers = schema.parse({ bled, where, minutes: ` ${minutes}` });
      expect(answers.minutes).toBe(bled && where.includes('Nose') ? minutes : undefined);
      expect(schema.parse(answers)).toEqual(answers);
    },
  ));

test('an answer of the wrong type is refused, never taken for a skip', () =>
  forAll(fc.oneof(fc.constant({ length: 0 }), fc.integer(), fc.object()), bled => {
    expect(schema.safeParse({ bled }).success).toBe(false);
  }));

test.each([
  ['收缩压（高压）', 'systolic'],
  ['SpO₂', 'spo2'],
  ['Pulse oximeter', 'spo2'],
  ['Systolic/diastolic', null],
])('%s proposes %s', (wording, vital) => expect(proposeVital(wording)).toBe(vital));

test('a note is in its form’s language, with no colon after a question mark', () => {
  const lines = [
    { question: '有心慌吗？', answer: false },
    { question: '脉搏', answer: null },
  ];
  expect(noteBody('随访', lines)).toBe('有心慌吗？ 否\n脉搏：未回答');
});
