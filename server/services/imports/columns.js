// Which column of a patient list holds what, by its heading.
import { Refusal } from '../../../rules/errors/index.js';
import { matchKey } from '../../../rules/text.js';

export const HEADER_ROWS = 30;

// Matched against a heading in lower case, without spaces, punctuation or a remark in brackets.
const HEADINGS = Object.entries({
  name: '姓名|名字|name|fullname',
  sex: '性别|sex|gender',
  birthDate: '出生(日期|年月日?|时间)|生日|birth(date|day)|dateofbirth|dob',
  age: '年龄|age',
  phone:
    '((联系|移动|本人)?(电话|手机)(号码?)?|联系方式|(mobile|cell|contact)?(phone|telephone|tel)(number|no)?|(mobile|contact)(number|no)|mobile)\\d?',
  // "ID" alone is usually a row's or a hospital's own number.
  idNumber:
    '(居民|公民)?身份证件?(号码?)?|公民身份号码|证件号码?|id(number|no)|(idcard|(resident|national)id|passport)(number|no)?',
  diagnoses:
    '(主要?|次要|其他|临床|门诊|入院|出院|疾病)?诊断(名称)?\\d*|(main|primary|secondary|other)?diagnos[ie]s\\d*',
  tags: '标签|分组|tags?',
  chadsVasc: 'cha2?ds2?vasc(评分|score)?',
}).map(([field, spellings]) => [field, new RegExp(`^(患者|病人|patients?)?(${spellings})$`)]);

export const LIST_FIELDS = HEADINGS.map(([field]) => field);

const MAY_REPEAT = ['phone', 'diagnoses', 'tags'];

// "Name (emergency contact)" is not the patient's.
const SOMEONE_ELSE = /家属|联系人|医生|医师|护士|relative|kin|emergency|doctor|nurse/;

function fieldOf(heading) {
  const key = matchKey(heading.slice(0, 100));
  if (SOMEONE_ELSE.test(key)) return undefined;
  const bare = key.replace(/[([【].*[)\]】]|[^\p{L}\p{N}]/gu, '');
  return HEADINGS.find(([, pattern]) => pattern.test(bare))?.[0];
}

/** The first row that names the name column and another: {index, headings, fields}. */
export function findHeader(rows) {
  for (const [index, cells] of rows.slice(0, HEADER_ROWS).entries()) {
    const fields = cells.map(fieldOf);
    if (fields.includes('name') && fields.some(field => field && field !== 'name')) {
      return { index, headings: cells.map(cell => cell.trim()), fields };
    }
  }
  return null;
}

export function refuseRepeatedColumns({ headings, fields }) {
  fields.forEach((field, column) => {
    const first = fields.indexOf(field);
    if (field && first < column && !MAY_REPEAT.includes(field)) {
      throw new Refusal('import_column_twice', {
        first: headings[first],
        second: headings[column],
      });
    }
  });
}
