import fc from 'fast-check';
import { forAll } from 'rules/__tests__/support/properties.js';
import { CONFLICT, isSameInput, mergePart } from '../hooks/common/merging';

const dose = fc.constantFrom('5 mg', '2.5 mg', '10 mg', '');
const tags = fc.subarray(['a', 'b', 'c', 'd']);

test('a change by either side is kept, or else the writer is asked', () => {
  forAll(dose, dose, dose, (base, mine, theirs) => {
    const changes = [...new Set([mine, theirs].filter(value => value !== base))];
    expect(mergePart({ base, mine, theirs })).toBe([base, changes[0], CONFLICT][changes.length]);
  });
});

test('in a set, each member follows whoever changed it', () => {
  forAll(tags, tags, tags, (base, mine, theirs) => {
    const decider = tag => (mine.includes(tag) === base.includes(tag) ? theirs : mine);
    expect([...mergePart({ base, mine, theirs, isSet: true })].sort()).toEqual(
      ['a', 'b', 'c', 'd'].filter(tag => decider(tag).includes(tag)),
    );
  });
});

test('changes of different items of a list both hold', () => {
  const list = (...texts) => texts.map((text, at) => ({ id: `q${at}`, text }));
  const [base, mine] = [list('a', 'b'), list('A', 'b')];
  expect(mergePart({ base, mine, theirs: list('a', 'B') })).toEqual(list('A', 'B'));
  expect(mergePart({ base, mine, theirs: list('x', 'B') })).toBe(CONFLICT);
  expect(mergePart({ base, mine, theirs: [...base].reverse() })).toBe(CONFLICT);
});

test('a value that was sent and put back, or whose base is unknown, never gives way unasked', () => {
  expect(mergePart({ base: '5', mine: '5', theirs: '2', wasSent: true })).toBe(CONFLICT);
  expect(mergePart({ mine: '5', theirs: '2' })).toBe(CONFLICT);
});

test('values compare as a field shows them', () => {
  expect(isSameInput([{ offset: 120, note: null }], [{ offset: '120', note: '' }])).toBe(true);
  expect(isSameInput({ score: 0, bled: false }, { score: null, bled: false })).toBe(false);
  expect(isSameInput(false, null)).toBe(false);
});
