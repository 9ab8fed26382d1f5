// What is read from a patient list, in the many ways that one can be saved.
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readPatientList } from '../../services/imports/patientList.js';
import { csvOf, residentId, xlsxOf } from '../support/patientLists.js';

const read = async file => readPatientList(await file, { today: '2030-03-05', language: 'en' });

const HEADER = ['姓名', '性别', '出生日期', '联系电话', '身份证号', '诊断'];
const ROWS = [
  ['张伟', '男', '1950-03-05', '13800001234', '', '房颤,高血压'],
  ['李娜', '女', '1949-12-31', '010-62345678', '11010519491231002X', ''],
];
const PATIENTS = [
  {
    name: '张伟',
    sex: 'M',
    birthDate: '1950-03-05',
    phone: '13800001234',
    idNumber: null,
    diagnoses: ['房颤', '高血压'],
  },
  {
    name: '李娜',
    sex: 'F',
    birthDate: '1949-12-31',
    phone: '01062345678',
    idNumber: '11010519491231002X',
    diagnoses: [],
  },
];
const LIST = [HEADER, ...ROWS];

/** Every two-byte GBK character, by decoding them all. */
const GBK = new Map();
const gbkDecoder = new TextDecoder('gbk');
for (let lead = 0xb0; lead <= 0xf7; lead += 1) {
  for (let trail = 0xa1; trail <= 0xfe; trail += 1) {
    GBK.set(gbkDecoder.decode(Uint8Array.of(lead, trail)), [lead, trail]);
  }
}
const inGbk = file =>
  Buffer.from([...file.toString()].flatMap(letter => GBK.get(letter) ?? letter.charCodeAt(0)));

const withHeader = header => csvOf([header, ...ROWS]);

const SAME_LIST = {
  'plain CSV': () => csvOf(LIST),
  semicolons: () => csvOf(LIST, { delimiter: ';' }),
  tabs: () => csvOf(LIST, { delimiter: '\t' }),
  'Windows line ends, a byte-order mark and quotes': () =>
    csvOf(LIST, { record_delimiter: 'windows', bom: true, quoted: true }),
  GBK: () => inGbk(csvOf(LIST)),
  'a separator after every row': () => csvOf([HEADER, ...ROWS.map(row => [...row, ''])]),
  'a title, empty rows, a repeated header and a total': () =>
    csvOf([
      ['房颤患者名单, 2030'],
      [''],
      HEADER,
      ROWS[0],
      ['', ''],
      HEADER,
      ROWS[1],
      ['合计', '2'],
    ]),
  'other Chinese headings': () =>
    withHeader([
      '*患者姓名',
      '性 别',
      '出生日期（年月日）',
      '手机号',
      '身份证号码',
      '主要诊断名称',
    ]),
  'English headings in any case': () =>
    withHeader(['PATIENT NAME', 'gender', 'date_of_birth', 'Mobile', 'ID No.', 'Diagnosis']),
  'columns in another order': () => csvOf(LIST.map(row => row.toReversed())),
  'xlsx with dates, numbers, a title and a cover sheet': () =>
    xlsxOf({
      说明: [['心内科']],
      名单: [
        ['房颤患者名单'],
        HEADER,
        ['张伟', '男', new Date('1950-03-05'), 13800001234, null, '房颤、高血压'],
        ['李娜', '女', 19491231, '010-62345678', '11010519491231002x', null],
      ],
    }),
};

test.each(Object.keys(SAME_LIST))('%s gives the same patients', async name => {
  expect(await read(SAME_LIST[name]())).toMatchObject({ patients: PATIENTS, rejected: [] });
});

const FIELDS = [
  'name',
  'sex',
  'birthDate',
  'phone',
  'idNumber',
  'diagnoses',
  'age',
  'tags',
  'chadsVasc',
];
const readOne = changes => {
  const cells = {
    name: '张伟',
    sex: '男',
    birthDate: '1950-03-05',
    phone: '13800001234',
    ...changes,
  };
  return read(
    csvOf([[...HEADER, '年龄', '标签', 'CHA₂DS₂-VASc'], FIELDS.map(field => cells[field])]),
  );
};

const HIS_ID = residentId('11010519500305001');
const each = (field, values, expected) => values.map(value => [{ [field]: value }, expected]);

test.each([
  ...each('sex', ['男性', 'm', ' MALE ', 'Ｍ'], { sex: 'M' }),
  ...each('sex', ['女性', 'F', 'female'], { sex: 'F' }),
  ...each(
    'birthDate',
    // prettier-ignore
    ['19500305', '1950/3/5', '1950.3.5', '1950年3月5日', '1950-03-05 00:00:00.0', '1950/3/5 0:00',
      '1950-03-05T00:00:00Z', '１９５０－０３－０５', '5 March 1950', '05-MAR-1950', 'Mar 5th, 1950'],
    { birthDate: '1950-03-05' },
  ),
  ...each('birthDate', ['25/03/1950', '3/25/1950'], { birthDate: '1950-03-25' }),
  ...each(
    'phone',
    [
      '+86 138 0000 1234',
      '１３８-００００-１２３４',
      '13800001234.0',
      '="13800001234"',
      '13,800,001,234',
      '13800001234（女儿）',
    ],
    { phone: '13800001234', phonesLeftOut: [] },
  ),
  ...each('phone', ['13800001234/62345678', '13800001234 62345678', '13800001234，62345678'], {
    phone: '13800001234',
    phonesLeftOut: ['62345678'],
  }),
  ...each('idNumber', [`'${HIS_ID}`, `\t${HIS_ID}\u202c`], { idNumber: HIS_ID }),
  ...each('idNumber', ['无', '-', 'NULL'], { idNumber: null }),
  [{ idNumber: 'e1234 5678' }, { idNumber: 'E12345678' }],
  [
    { idNumber: HIS_ID, sex: '', birthDate: '', age: '80' },
    { sex: 'M', birthDate: '1950-03-05' },
  ],
  [
    { idNumber: HIS_ID, sex: '2', birthDate: '05/03/1950' },
    { sex: 'M', birthDate: '1950-03-05' },
  ],
  ...each('diagnoses', ['房颤，2型糖尿病；房颤', '1.房颤 2.2型糖尿病。', '1、房颤\n2、2型糖尿病'], {
    diagnoses: ['房颤', '2型糖尿病'],
  }),
  [{ diagnoses: '高血压（3级，很高危）、心衰' }, { diagnoses: ['高血压（3级，很高危）', '心衰'] }],
  [
    { tags: '高危; 2029', chadsVasc: '0' },
    { tags: ['高危', '2029'], chadsVasc: 0 },
  ],
])('%j is read as %j', async (cells, patient) => {
  expect(await readOne(cells)).toMatchObject({ patients: [patient], rejected: [] });
});

test.each([
  [{ name: '' }, 'name', 'cell_empty'],
  [{ name: '张?' }, 'name', 'garbled_text'],
  [{ name: '张'.repeat(81) }, 'name', 'too_long'],
  [{ sex: '1' }, 'sex', 'sex_as_digit'],
  [{ sex: 'X' }, 'sex', 'bad_sex'],
  [{ sex: '', idNumber: '110105500305001' }, 'sex', 'cell_empty_without_id'],
  [{ sex: '女', idNumber: HIS_ID }, 'sex', 'differs_from_id'],
  [{ birthDate: '03/05/1950' }, 'birthDate', 'ambiguous_date'],
  [{ birthDate: '5 Mar 50' }, 'birthDate', 'bad_date'],
  [{ birthDate: '1950-02-30' }, 'birthDate', 'bad_date'],
  [{ birthDate: '1950-03-04T16:00:00Z' }, 'birthDate', 'bad_date'],
  [{ birthDate: '18327' }, 'birthDate', 'date_as_number'],
  [{ birthDate: '2030-03-06' }, 'birthDate', 'birth_in_future'],
  [{ birthDate: '', age: '80' }, 'birthDate', 'only_age'],
  [{ birthDate: '1950-05-03', idNumber: HIS_ID }, 'birthDate', 'differs_from_id'],
  [{ phone: '' }, 'phone', 'cell_empty'],
  [{ phone: '138****1234' }, 'phone', 'bad_phone'],
  [{ phone: '138 0000 1234 6234 5678' }, 'phone', 'bad_phone'],
  [{ phone: '1.38E+10' }, 'phone', 'number_damaged'],
  [{ idNumber: '1.10105E+17' }, 'idNumber', 'number_damaged'],
  [{ idNumber: '110105195003050000', sex: '' }, 'idNumber', 'number_damaged'],
  [{ idNumber: '110105194912310021' }, 'idNumber', 'bad_id_check'],
  [{ idNumber: residentId('11010519501305001') }, 'idNumber', 'id_without_date'],
  [{ diagnoses: '13900005678' }, 'diagnoses', 'not_words'],
  [{ tags: '长'.repeat(21) }, 'tags', 'too_long'],
  [{ chadsVasc: '10' }, 'chadsVasc', 'invalid'],
])('%j is refused for its %s: %s', async (cells, field, code) => {
  expect(await readOne(cells)).toMatchObject({
    patients: [],
    rejected: [{ row: 2, problems: [{ field, code, message: expect.any(String) }] }],
  });
});

test('an ID that ends in 000 and passes its check is believed only among sound ones', async () => {
  const zeroed = [...'0123456789']
    .map(digit => residentId(`11010519500305${digit}00`))
    .find(id => id.endsWith('000'));
  const outcomeBeside = async neighbour => {
    const rows = [zeroed, neighbour].map(id => ['李娜', '', '', '13800001234', id, null]);
    const { rejected } = await read(xlsxOf({ List: [HEADER, ...rows] }));
    return rejected.map(({ row, problems }) => [row, problems[0].code]);
  };
  expect(await outcomeBeside(HIS_ID)).toEqual([]);
  expect(await outcomeBeside('11010519491231002X')).toEqual([[2, 'number_damaged']]);
  expect(await outcomeBeside(Number(HIS_ID))).toEqual([
    [2, 'number_damaged'],
    [3, 'number_damaged'],
  ]);
});

test('rows are numbered as a spreadsheet shows them, and what is left out is named', async () => {
  const header = [...HEADER, '住院号', '联系人电话'];
  const rows = [['名单'], [''], header, ROWS[0].with(5, '房颤\n高血压'), [''], ROWS[1]];
  const expected = { patients: [{ row: 4 }, { row: 6 }], unreadColumns: ['住院号', '联系人电话'] };
  expect(await read(csvOf(rows))).toMatchObject({ ...expected, unreadSheets: [] });
  expect(await read(xlsxOf({ 一月: rows, 二月: LIST, 空: [] }))).toMatchObject({
    ...expected,
    unreadSheets: ['二月'],
  });
});

test('cells pushed aside by a stray separator, and names in a wrong encoding, are refused', async () => {
  const file = Buffer.from(
    [
      'Name,Sex,DOB,Phone,Diagnoses,Tags',
      'Tom Hale,M,1950-03-05,13800001234,AF,Heart failure,',
      'Eva Müller,F,1950-03-05,13800001234,AF,',
      'Ann Lane,F,1950-03-05,13800001234,AF,',
    ].join('\n'),
    'latin1',
  );
  expect(await read(file)).toMatchObject({
    patients: [{ name: 'Ann Lane' }],
    rejected: [{ problems: [{ code: 'extra_cells' }] }, { problems: [{ code: 'garbled_text' }] }],
  });
});

async function swollenWorkbook() {
  const parts = unzipSync(await xlsxOf({ List: LIST }));
  return zipSync({ ...parts, 'xl/padding.xml': new Uint8Array(81 * 2 ** 20) }, { level: 1 });
}

const UNREADABLE = {
  import_no_header: () => csvOf(ROWS),
  import_no_rows: () => csvOf([HEADER]),
  import_column_twice: () => withHeader([...HEADER, 'Name']),
  import_open_quote: () => Buffer.from(`${csvOf(LIST)}"王芳,女\n赵强,男\n`),
  import_encoding: () => Buffer.from(`\ufeff${csvOf(LIST)}`, 'utf16le'),
  import_old_workbook: () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
  import_unreadable: () => zipSync({ 'word/document.xml': strToU8('<document/>') }),
  import_too_big_unpacked: swollenWorkbook,
  import_too_many_tags: () =>
    csvOf([[...HEADER, '标签'], ...Array.from({ length: 201 }, (_, tag) => [...ROWS[0], tag])]),
};

test.each(Object.keys(UNREADABLE))('a whole file is refused as %s', async code => {
  await expect(read(UNREADABLE[code]())).rejects.toMatchObject({ code });
});
