export default {
  title: ['Import patients', '导入患者'],
  intro: ['Bring in your patient list', '导入已有的患者名单'],
  introHint: [
    'Choose an Excel (xlsx) or CSV file. You see what it would add before anything is saved.',
    '选择 Excel（xlsx）或 CSV 文件，先预览，确认后才会保存。',
  ],
  guide: {
    needed: {
      label: ['Columns it needs', '必须有的列'],
      text: ['Name, Sex, Birth date, Phone', '姓名、性别、出生日期、联系电话'],
    },
    optional: {
      label: ['Columns it may have', '可以有的列'],
      text: ['ID number, Diagnoses, Tags, CHA₂DS₂-VASc', '身份证号、诊断、标签、CHA₂DS₂-VASc'],
    },
    idNumber: {
      label: ['With a resident ID', '有身份证号时'],
      text: ['Sex and birth date may be left out', '性别和出生日期可以不填'],
    },
    limits: {
      label: ['Size', '文件大小'],
      text: [
        'Up to {{rows, number}} patients and {{megabytes}} MB',
        '最多 {{rows, number}} 位患者、{{megabytes}} MB',
      ],
    },
  },
  choose: ['Choose a file', '选择文件'],
  chooseAnother: ['Choose another file', '重新选择文件'],
  checking: ['Reading the file…', '正在读取文件…'],
  saving: ['Importing…', '正在导入…'],
  confirm_one: ['Import {{count}} patient', '导入 {{count}} 位患者'],
  confirm_other: ['Import {{count}} patients', '导入 {{count}} 位患者'],
  saveCodes_one: ['Save {{count}} invite code', '导出 {{count}} 个邀请码'],
  saveCodes_other: ['Save {{count}} invite codes', '导出 {{count}} 个邀请码'],
  codesFile: ['invite-codes', '患者邀请码'],
  preview: ['This is a preview. Nothing is saved yet.', '以下为预览，尚未保存。'],
  previewWithRefused: [
    'Nothing is saved yet. Refused rows can be corrected and imported later; nobody is added twice.',
    '尚未保存。无法导入的行可在修改后再次导入，不会重复添加。',
  ],
  done_one: [
    '{{count}} patient added. They link their app with the invite code and their birth date.',
    '已添加 {{count}} 位患者。患者凭邀请码和出生日期绑定患者端。',
  ],
  done_other: [
    '{{count}} patients added. Each links their app with the invite code and their birth date.',
    '已添加 {{count}} 位患者。患者凭邀请码和出生日期绑定患者端。',
  ],
  unreadColumns: ['Columns left out: {{names}}', '以下列不会导入：{{names}}'],
  unreadSheets: [
    'Only one sheet is read. Left out: {{names}}',
    '每次只读取一个工作表，以下工作表不会导入：{{names}}',
  ],
  rows: ['Rows of the file', '文件中的行'],
  row: ['Row {{row}}', '第 {{row}} 行'],
  noName: ['No name', '没有姓名'],
  lists: {
    created: ['New', '新增'],
    added: ['Added', '已添加'],
    duplicates: ['Already there', '已存在'],
    rejected: ['Refused', '无法导入'],
  },
  empty: {
    created: ['No new patients in this file', '文件中没有新患者'],
    duplicates: ['Nobody is there already', '没有重复的患者'],
    rejected: ['No row was refused', '没有无法导入的行'],
  },
  reasons: {
    idNumber: ['ID number', '身份证号'],
    nameAndBirthDate: ['name and birth date', '姓名和出生日期'],
  },
  sameAs: {
    file: ['Same {{what}} as row {{row}}', '{{what}}与第 {{row}} 行相同'],
    studio: ['Same {{what}} as a patient of the studio', '{{what}}与工作室已有患者相同'],
    archive: ['Same {{what}} as an archived patient', '{{what}}与已归档患者相同'],
  },
  phonesLeftOut: [
    'One phone number is kept. Left out: {{phones}}',
    '档案只保存一个电话，未保存：{{phones}}',
  ],
  fields: {
    name: ['Name', '姓名'],
    sex: ['Sex', '性别'],
    birthDate: ['Birth date', '出生日期'],
    phone: ['Phone', '联系电话'],
    idNumber: ['ID number', '身份证号'],
    diagnoses: ['Diagnoses', '诊断'],
    tags: ['Tags', '标签'],
    chadsVasc: ['CHA₂DS₂-VASc', 'CHA₂DS₂-VASc'],
  },
  tooLarge: [
    'This file is larger than {{max}} MB. Split it, or keep only the patient columns.',
    '文件超过 {{max}} MB。请拆分文件，或只保留患者信息所在的列。',
  ],
  pickFailed: ['The file could not be opened. Choose it again.', '无法打开文件，请重新选择。'],
  cutOff: [
    'The import did not finish. Import again to add the rest; nobody is added twice. ({{reason}})',
    '导入未完成。再次导入即可补齐，不会重复添加。（{{reason}}）',
  ],
};
