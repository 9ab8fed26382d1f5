// The {fields} of a notice, which each patient sees filled in.
import { matchKey } from '../text.js';

export const FIELD_MARKS = {
  patientName: { en: '{name}', zh: '{姓名}' },
  studioName: { en: '{studio}', zh: '{工作室}' },
};

const SPELLINGS = new Map([
  ...['name', 'patient', 'patientname', '姓名', '患者姓名'].map(key => [key, 'patientName']),
  ...['studio', 'studioname', '工作室', '工作室名称'].map(key => [key, 'studioName']),
]);

// A pair of braces with what is inside, or one left on its own. Chinese keyboards type ｛｝.
const MARK = /[{｛]{1,2}([^{}｛｝\n]{0,30})[}｝]{1,2}|[{}｛｝]/g;

const fieldNamed = inside => SPELLINGS.get(matchKey(inside ?? ''));

const marksIn = text =>
  Array.from(text.matchAll(MARK), ([typed, inside]) => ({ typed, field: fieldNamed(inside) }));

/** The first mark that is no field, as it was typed. */
export const mistypedField = text => marksIn(text).find(({ field }) => !field)?.typed;

export const usesField = (text, wanted) => marksIn(text).some(({ field }) => field === wanted);

/** One pass, so a name that itself looks like a field stays as it is. */
export const fillFields = (text, values) =>
  text.replace(MARK, (typed, inside) => values[fieldNamed(inside)] ?? typed);
