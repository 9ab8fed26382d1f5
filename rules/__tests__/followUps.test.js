import fc from 'fast-check';
import { daysBetween } from '../calendar.js';
import { answersSchema } from '../followUps/answers.js';
import { planSchedule, successorDates } from '../followUps/dueDates.js';
import { concernsIn, noteBody, noteLines } from '../followUps/note.js';
import { linkBrokenBy } from '../followUps/questions.js';
import { spreadOf } from '../followUps/spread.js';
import { STARTER_NAMES, starterForm } from '../followUps/starters.js';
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

test('a plan’s months are counted from the start date, and end where a short month does', () => {
  const steps = [12, 1, 3].map(offset => ({ templateId: 'form', offset, unit: 'month' }));
  expect(planSchedule(steps, '2032-01-31', '2032-03-01')).toMatchObject([
    { dueDate: '2032-02-29', isPast: true },
    { dueDate: '2032-04-30', opensOn: '2032-04-23', isPast: false },
    { dueDate: '2033-01-31' },
  ]);
});

test('a plan’s step opens after the step before it, and a form is due once on a day', () => {
  const steps = [
    { templateId: 'a', offset: 4, unit: 'week' },
    { templateId: 'a', offset: 1, unit: 'month' },
    { templateId: 'b', offset: 28, unit: 'day' },
    { templateId: 'b', offset: 31, unit: 'day' },
  ];
  expect(planSchedule(steps, '2030-02-01', '2030-02-01')).toMatchObject([
    { templateId: 'a', dueDate: '2030-03-01', opensOn: '2030-02-22' },
    { templateId: 'b', dueDate: '2030-03-01', opensOn: '2030-02-22' },
    { templateId: 'b', dueDate: '2030-03-04', opensOn: '2030-03-02' },
  ]);
});

test('an order of questions is refused by the editor exactly when the server would refuse it', () =>
  forAll(fc.shuffledSubarray(questions, { minLength: 1 }), edited => {
    const { success } = templateSchema.safeParse({ title: 'Check', questions: edited });
    expect(Boolean(linkBrokenBy(questions, edited))).toBe(!success);
  }));

const parseOne = question =>
  templateSchema.safeParse({ title: 'Check', questions: [{ id: 'q', text: 'Q', ...question }] });

test.each([
  [{ type: 'yesno', attention: { answers: [false] } }, [false], [true, undefined]],
  [{ type: 'multi', options: ['A', 'B'], attention: { answers: ['B'] } }, [['A', 'B']], [['A']]],
  [{ type: 'number', attention: { below: 2, above: '３' } }, [0, 1.9, 3.1], [2, 3, undefined]],
  [{ type: 'number', attention: { above: 0 } }, [1], [0]],
  [{ type: 'number', vital: 'spo2' }, [93, 68], [94]],
])('%j needs review for %j, and not for %j', (question, worrying, fine) => {
  const needsReview = q =>
    concernsIn(noteLines(parseOne(question).data.questions, { q })).length > 0;
  expect([...worrying, ...fine].filter(needsReview)).toEqual(worrying);
});

test.each([
  { type: 'yesno', attention: { above: 1 } },
  { type: 'text', attention: { answers: ['black'] } },
  { type: 'single', options: ['A', 'B'], attention: { answers: ['C'] } },
  { type: 'number', attention: { below: 3, above: 2 } },
])('a rule that could never work as meant is refused: %j', question => {
  expect(parseOne(question).success).toBe(false);
});

test('decimals are a limit, never a rounding', () => {
  const schemaOfOne = answersSchema(parseOne({ type: 'number', decimals: 1 }).data.questions);
  expect(schemaOfOne.parse({ q: '２。3' })).toEqual({ q: 2.3 });
  expect(schemaOfOne.safeParse({ q: 2.35 }).success).toBe(false);
});

test('every number falls in the bar that names it', () =>
  forAll(fc.uniqueArray(fc.integer({ min: -500, max: 30000 }), { minLength: 7 }), hundredths => {
    const values = hundredths.map(value => value / 100);
    const { bars } = spreadOf({ type: 'number' }, new Map(values.map(value => [value, 1])));
    expect(bars.length).toBeLessThanOrEqual(7);
    expect(bars.reduce((sum, { count }) => sum + count, 0)).toBe(values.length);
    for (const { from, below, count } of bars) {
      expect(values.filter(value => value >= from && value < below)).toHaveLength(count);
    }
  }));

test.each(STARTER_NAMES)('the starter form %s is the same form in both languages', name => {
  const [english, chinese] = ['en', 'zh'].map(language =>
    templateSchema
      .parse(starterForm(name, language))
      .questions.map(question => ({
        ...question,
        text: undefined,
        options: question.options.length,
        attention: question.attention && {
          ...question.attention,
          answers: question.attention.answers.map(answer => question.options.indexOf(answer)),
        },
      })),
  );
  expect(chinese).toEqual(english);
  const measured = english.filter(({ id, vital }) => vital || id === 'inr');
  expect(measured.filter(({ min, max }) => (min ?? max) !== null)).toEqual([]);
});
