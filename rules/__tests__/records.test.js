import { editRecordFormSchema } from '../schemas/records.js';

const EMPTY = { date: '2024-05-06', type: 'visit', rhythm: null, symptoms: '', medications: '' };

const canEmpty = stored =>
  editRecordFormSchema({ ...EMPTY, ...stored }).safeParse({ ...EMPTY, symptoms: ' ' }).success;

test.each([
  { rhythm: 'AF' },
  { symptoms: 'Tired' },
  { medications: 'Apixaban' },
  { attachmentUrl: '/images/1' },
])('an edit cannot clear a record’s only content, %j', stored => {
  expect(canEmpty(stored)).toBe(false);
});

test('a record that quotes a consultation, or was stored empty, needs no content', () => {
  const origin = { kind: 'consultation', lines: [{ text: 'My heart is racing.' }] };
  expect(canEmpty({ summary: 'Rest', symptoms: 'Tired', origin })).toBe(true);
  expect(canEmpty({})).toBe(true);
});
