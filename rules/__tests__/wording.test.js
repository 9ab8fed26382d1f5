import { ERRORS } from '../errors/index.js';
import { PROBLEMS } from '../problems/index.js';
import { hasChinese } from '../text.js';

const marksIn = text => (text.match(/{{\w+}}/g) ?? []).sort();

test('every error and problem reads in both languages, with the same marks', () => {
  for (const { en, zh } of [...Object.values(ERRORS), ...Object.values(PROBLEMS)]) {
    expect([en, hasChinese(zh), marksIn(zh)]).toEqual([en, true, marksIn(en)]);
  }
});
