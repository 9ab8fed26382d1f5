import fc from 'fast-check';
import { fillFields, mistypedField } from '../broadcasts/fields.js';
import { forAll } from './support/properties.js';

const NAMES = { patientName: '张伟', studioName: 'Heart Team' };

test.each(['{name}', '{ Name }', '{{name}}', '｛姓名｝', '{patientName}', '{患者姓名}'])(
  '%s is the patient’s name',
  mark => {
    expect(mistypedField(mark)).toBeUndefined();
    expect(fillFields(`Dear ${mark}, from {studio}`, NAMES)).toBe('Dear 张伟, from Heart Team');
  },
);

test.each([
  ['Dear {nmae},', '{nmae}'],
  ['Dear {name, from {studio}', '{'],
  ['Dear name},', '}'],
  ['{姓名}，{工作}', '{工作}'],
  ['{constructor}', '{constructor}'],
  ['{}', '{}'],
])('%s is caught', (text, typed) => {
  expect(mistypedField(text)).toBe(typed);
});

test('a text that passes leaves no bracket for a patient to see', () => {
  const piece = fc.constantFrom('{', '}', '｛', '｝', 'name', '{name}', '{工作室}', ' ', 'a', '\n');
  forAll(fc.array(piece, { maxLength: 6 }), pieces => {
    const text = pieces.join('');
    expect(/[{}｛｝]/.test(fillFields(text, NAMES))).toBe(Boolean(mistypedField(text)));
  });
});

test('a name is filled in as it is, whatever it looks like', () => {
  forAll(fc.oneof(fc.string(), fc.constantFrom('{studio}', '$&')), patientName => {
    expect(fillFields('<{name}>', { ...NAMES, patientName })).toBe(`<${patientName}>`);
  });
});
