import fc from 'fast-check';
import map from 'lodash/map.js';
import { CONCERN_LEVELS, foldConcerns, threadViewOf } from '../concerns.js';
import { attentionLevel } from '../followUps/attention.js';
import { concernOfForm, noteLines } from '../followUps/note.js';
import { starterForm } from '../followUps/starters.js';
import { templateSchema } from '../schemas/templates.js';
import { forAll } from './support/properties.js';

const concerns = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    level: fc.constantFrom(...CONCERN_LEVELS),
    source: fc.constantFrom('reading', 'message'),
    raisedAt: fc.integer({ min: 10, max: 28 }).map(day => `2030-01-${day}`),
    detail: fc.record({ kinds: fc.subarray(['fainting', 'stroke']) }),
  }),
  { selector: ({ id }) => id },
);

test('folding keeps each concern once, with the urgent ones first and never among the others', () =>
  forAll(concerns, list => {
    const groups = foldConcerns(list);
    expect(groups.flatMap(({ ids }) => ids).sort()).toEqual(map(list, 'id').sort());
    expect(map(groups, 'level')).toEqual(map(groups, 'level').sort().reverse());
    for (const { ids, level, since } of groups) {
      const members = list.filter(({ id }) => ids.includes(id));
      expect([...new Set(map(members, 'level'))]).toEqual([level]);
      expect(since).toBe(map(members, 'raisedAt').sort()[0]);
    }
    expect(threadViewOf(list).isUrgent).toBe(map(list, 'level').includes('urgent'));
  }));

const questionsOf = (name, language) => templateSchema.parse(starterForm(name, language)).questions;

test.each([
  [1.9, 'review'],
  [2, null],
  [3, null],
  [3.99, 'review'],
  [4, 'urgent'],
])('an INR of %d is %s', (inr, level) =>
  expect(attentionLevel(questionsOf('inr', 'en')[0], inr)).toBe(level),
);

test.each([
  ['routine', ['fainting', 'chestPain', 'stroke']],
  ['anticoagulant', ['neededCare', 'blackStools', 'stroke']],
  ['ablation', ['fever', 'swallowing', 'stroke']],
])('in the starter form %s, a yes is urgent for %j', (name, ids) => {
  for (const language of ['en', 'zh']) {
    const urgent = questionsOf(name, language).filter(
      one => attentionLevel(one, true) === 'urgent',
    );
    expect(map(urgent, 'id')).toEqual(ids);
  }
});

test('a vital answer beyond the urgent limits is urgent and marked, whatever the others are', () => {
  const questions = questionsOf('home', 'en');
  const value = fc.option(fc.integer({ min: 0, max: 400 }), { nil: undefined });
  return forAll(
    fc.record({ systolic: value, diastolic: value, pulse: value, spo2: value }),
    answers => {
      const { systolic, diastolic, pulse, spo2 } = answers;
      const isUrgent = {
        systolic: systolic >= 180 || systolic < 90,
        diastolic: diastolic >= 120,
        pulse: pulse >= 150 || pulse < 40,
        spo2: spo2 < 90,
      };
      const lines = concernOfForm('Home', noteLines(questions, answers))?.detail.lines ?? [];
      expect(
        map(
          lines.filter(({ level }) => level === 'urgent'),
          'questionId',
        ),
      ).toEqual(Object.keys(isUrgent).filter(vital => isUrgent[vital]));
    },
  );
});
