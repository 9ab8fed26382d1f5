import fc from 'fast-check';
import { findAlarms } from '../alarms/findAlarms.js';
import { ALARM_KINDS } from '../alarms/kinds.js';
import { excerptAround } from '../excerpt.js';
import { completeMention, mentionCandidates, mentionedIn } from '../mentions.js';
import { withPatientName } from '../quickReplies.js';
import { isWorkingTime } from '../workingHours.js';
import { forAll } from './support/properties.js';

test.each([
  ['昨晚开始胸 痛，还晕倒了一次', ['胸痛', '晕倒']],
  ['Some CHEST-PAIN\nand black  stools.', ['chest pain', 'black stool']],
  ['我有ｃｈｅｓｔ　ｐａｉｎ', ['chest pain']],
  ['The Manchest painter came.', []],
  ['', []],
])('alarm phrases in %j', (text, found) => {
  const phrases = ['胸痛', '晕倒', 'chest pain', 'black stool'];
  const alarms = findAlarms(text, { kindsOff: ALARM_KINDS, phrases });
  expect(alarms.map(({ words }) => words)).toEqual(found);
});

test('a mention names the longest member that fits, and never part of a word', () => {
  const members = ['Li', 'Li Na', '吴晓燕'].map(displayName => ({ displayName }));
  const named = text => mentionedIn(text, members).map(({ displayName }) => displayName);
  expect(named('@li na please')).toEqual(['Li Na']);
  expect(named('请＠吴晓燕看一下，@Li。')).toEqual(['Li', '吴晓燕']);
  expect(named('mail@linhospital.org, Li')).toEqual([]);
  expect(mentionCandidates('请＠晓', members)).toEqual([members[2]]);
  expect(mentionCandidates('@Li Na please', members)).toEqual([]);
  expect(completeMention('Ask @l', { displayName: '$& Li' })).toBe('Ask @$& Li ');
});

test('a name is filled in however its mark is typed, and stays text', () => {
  expect(withPatientName('{name} ｛姓名｝ {{ Name }}', '$&')).toBe('$& $& $&');
});

test('an excerpt shows what was found, as it was written', () =>
  forAll(fc.string({ unit: fc.constantFrom(...'心慌 a，😀') }), before => {
    const [, found, after] = excerptAround(`${before}Ｃhest  pain!`, 'chest pain');
    expect([found, after]).toEqual(['Ｃhest  pain', '!']);
  }));

test('working hours include their start, not their end, and may pass midnight', () => {
  const periods = [
    { days: [1], from: '08:00', to: '12:00' },
    { days: [7], from: '20:00', to: '02:00' },
  ];
  const moments = ['1 01:59', '1 02:00', '1 08:00', '1 12:00', '2 09:00', '7 01:00', '7 23:59'];
  expect(moments.filter(at => isWorkingTime(periods, Number(at[0]), at.slice(2)))).toEqual([
    '1 01:59',
    '1 08:00',
    '7 23:59',
  ]);
});
