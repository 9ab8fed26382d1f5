import fs from 'node:fs';
import path from 'node:path';
import { hasChinese } from 'rules/text.js';
import { TEXTS } from '../i18n/texts';

const SOURCE = path.join(__dirname, '..');

const entriesOf = (node, key) =>
  node?.constructor === Object
    ? Object.entries(node).flatMap(([name, child]) =>
        entriesOf(child, key ? `${key}.${name}` : name),
      )
    : [[key, node]];

const placeholdersIn = text => [...new Set(text.match(/{{\w+}}/g))].sort().join();
// English may spell out a count of one, where Chinese has a single form for every count.
const comparable = (key, text) => (key.endsWith('_one') ? `${text}{{count}}` : text);
// Three small letters in a row, outside a placeholder: a name such as CHA₂DS₂-VASc has none.
const hasEnglishWords = text => /[a-z]{3}/.test(text.replace(/{{\w+}}/g, ''));

function isInBothLanguages(key, pair) {
  if (!Array.isArray(pair) || pair.map(text => typeof text).join() !== 'string,string') {
    return false;
  }
  const [en, zh] = pair;
  return (
    Boolean(en.trim()) === Boolean(zh.trim()) &&
    placeholdersIn(comparable(key, en)) === placeholdersIn(comparable(key, zh)) &&
    (hasChinese(zh) || !hasEnglishWords(zh))
  );
}

const faultyKeysOf = texts =>
  entriesOf(texts)
    .filter(([key, pair]) => !isInBothLanguages(key, pair))
    .map(([key]) => key);

test('every text exists in both languages, with the same placeholders', () => {
  expect(faultyKeysOf(TEXTS)).toEqual([]);
});

test.each([['Save'], [['Save']], [['Save', '']], [['Save', 'Save']], [['{{count}} left', '剩余']]])(
  '%j would be caught',
  text => expect(faultyKeysOf({ common: { text } })).toEqual(['common.text']),
);

function keysNamedIn(code) {
  const prefixes = ['', ...[...code.matchAll(/keyPrefix: '([\w.]+)'/g)].map(([, at]) => `${at}.`)];
  return [...code.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => prefixes.map(at => at + key));
}

test('every text that the code names exists', () => {
  const known = new Set(entriesOf(TEXTS).map(([key]) => key.replace(/_(zero|one|other)$/, '')));
  const named = fs
    .readdirSync(SOURCE, { recursive: true })
    .filter(file => file.endsWith('.js') && !file.includes('__tests__'))
    .flatMap(file => keysNamedIn(fs.readFileSync(path.join(SOURCE, file), 'utf8')));
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter(readings => !readings.some(key => known.has(key)))).toEqual([]);
});
