import fc from 'fast-check';
import { findAlarms } from '../alarms/findAlarms.js';
import { ALARM_KIND_NAMES, ALARM_KINDS } from '../alarms/kinds.js';
import { isFindable, splitPhrases } from '../alarms/phrases.js';
import { countCodePoints } from '../text.js';
import { ALARMING, DENIED, EVERYDAY, NOT_REALLY_DENIED } from './support/alarmSentences.js';
import { forAll } from './support/properties.js';

const kindsIn = (text, settings) => findAlarms(text, settings).map(({ kind }) => kind);
const ownIn = (text, ...phrases) =>
  findAlarms(text, { kindsOff: ALARM_KINDS, phrases }).map(({ words }) => words);

const alarming = ALARM_KINDS.flatMap(kind => ALARMING[kind].map(text => [kind, text]));
const anySentence = fc.constantFrom(
  ...alarming.map(([, text]) => text),
  ...EVERYDAY,
  ...DENIED,
  ...NOT_REALLY_DENIED,
);
const noise = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'胸痛无没不、， no'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
});

// What release 0.1.0 gave every studio as its own phrases.
const FIRST_PHRASES = {
  胸痛: 'chestPain',
  黑便: 'bleeding',
  晕倒: 'fainting',
  口齿不清: 'stroke',
  'chest pain': 'chestPain',
  'black stool': 'bleeding',
  fainted: 'fainting',
  'slurred speech': 'stroke',
};

describe('the built-in wording', () => {
  test.each(alarming)('raises %s on %s', (kind, text) => {
    expect(kindsIn(text)).toEqual([kind]);
  });

  test.each([...EVERYDAY, ''])('raises nothing on %s', text => {
    expect(findAlarms(text)).toEqual([]);
  });

  test.each(DENIED)('is denied in %s', text => {
    expect(findAlarms(text, { phrases: Object.keys(FIRST_PHRASES) })).toEqual([]);
  });

  test.each(NOT_REALLY_DENIED)('is not denied in %s', text => {
    expect(findAlarms(text)).toHaveLength(1);
  });

  test('finds each example that the settings show', () => {
    for (const [kind, { examples }] of Object.entries(ALARM_KIND_NAMES)) {
      for (const example of splitPhrases(`${examples.en},${examples.zh}`)) {
        expect([example, kindsIn(example)]).toEqual([example, [kind]]);
      }
    }
  });

  test('gives each kind once, in a fixed order, as the patient wrote it', () => {
    expect(
      findAlarms('😀暈倒了。Severe ＣＨＥＳＴ  pain and fainted', { phrases: ['晕倒'] }),
    ).toEqual([
      { kind: 'chestPain', words: 'ＣＨＥＳＴ  pain' },
      { kind: 'fainting', words: '暈倒' },
      { kind: 'phrase', words: '晕倒' },
    ]);
  });

  test('cuts a long stretch to 40 characters', () => {
    expect(findAlarms(`胸${' '.repeat(60)}痛`)[0].words).toBe(`胸${' '.repeat(39)}`);
  });

  test('leaves out the kinds that are turned off', () => {
    expect(kindsIn('severe chest pain and fainted', { kindsOff: ['chestPain'] })).toEqual([
      'fainting',
    ]);
  });

  test('covers the first phrases, however they are spaced and whatever surrounds them', () =>
    forAll(
      fc.constantFrom(...Object.entries(FIRST_PHRASES)),
      fc.constantFrom(' ', '  ', '\n', '\u3000', '\u200b'),
      fc.constantFrom('', '我很', '担心', '头', '小', 'a ', 'ok,', '1.'),
      fc.constantFrom('', 's', '苦', '风', '秘', '了', '!', ' killer'),
      ([phrase, kind], space, before, after) => {
        const spaced = phrase.replace(/ |(?<=[\u3400-\u9fff])/g, space);
        expect(kindsIn(before + phrase + after)).toContain(kind);
        expect(kindsIn(before + spaced + after)).toContain(kind);
      },
    ));

  test('is never hidden by another sentence', () =>
    forAll(
      fc.constantFrom(...alarming),
      fc.oneof(anySentence, noise),
      fc.oneof(anySentence, noise),
      fc.constantFrom('。', '. ', '\n', '！'),
      ([kind, text], before, after, stop) => {
        expect(kindsIn([before, text, after].join(stop))).toContain(kind);
      },
    ));

  test('quotes only what was written, in any text', () =>
    forAll(fc.array(fc.oneof(anySentence, noise)), parts => {
      const text = parts.join('');
      const alarms = findAlarms(text);
      const kinds = alarms.map(({ kind }) => kind);
      expect(kinds).toEqual(ALARM_KINDS.filter(kind => kinds.includes(kind)));
      for (const { words } of alarms) {
        expect(text).toContain(words);
        expect(countCodePoints(words)).toBeLessThanOrEqual(40);
      }
    }));
});

describe('a studio’s own phrases', () => {
  test.each([
    ['昨晚开始發 燒', '发烧'],
    ['有点发烧', '發燒'],
    ['ｉｎｒ偏高了', 'INR 偏高'],
    ['Swollen-ANKLES\ntoday', 'swollen ankle'],
    ['I can’t swallow', "can't swallow"],
    ['I canʼt swallow', 'can’t swallow'],
    ['cant swallow', "can't swallow"],
    ['我有fever', 'fever'],
    ['无发热、没有小便', '没有小便'],
    ['no, fever again', 'fever'],
    ['help🆘', '🆘'],
    ['很担心', '心'],
  ])('%j has %j', (text, phrase) => {
    expect(ownIn(text, phrase)).toEqual([phrase]);
  });

  test.each([
    ['没有发烧', '发烧'],
    ['无胸痛、吞咽痛', '吞咽痛'],
    ['no chest pain or hiccups', 'hiccup'],
    ['Manchester', 'chest'],
    ['Anything at all!', '!'],
  ])('%j does not have %j', (text, phrase) => {
    expect(ownIn(text, phrase)).toEqual([]);
  });

  test('come once each, in the studio’s order', () => {
    expect(ownIn('rash, 发烧, rashes', '发烧', 'rash', '发烧')).toEqual(['发烧', 'rash']);
  });

  test('are found in a sentence of their own, whatever they hold', () =>
    forAll(fc.string({ unit: 'grapheme', minLength: 1 }).filter(isFindable), phrase => {
      expect(ownIn(`今天. ${phrase}. Thanks`, phrase)).toEqual([phrase]);
    }));

  test.each([
    ['发烧，水肿、 血尿；皮疹\n发烧', ['发烧', '水肿', '血尿', '皮疹']],
    ['发烧 水肿\u3000血 尿', ['发烧', '水肿', '血', '尿']],
    [' swollen  groin, Fever;fever ', ['swollen groin', 'Fever']],
    ['INR 偏高', ['INR 偏高']],
    [' ，、\n', []],
  ])('%j is split into %j', (typed, phrases) => {
    expect(splitPhrases(typed)).toEqual(phrases);
  });

  test('need a word', () => {
    expect(['痛', 'a', '4', '？！', ' - ', ''].filter(isFindable)).toEqual(['痛', 'a', '4']);
  });
});
