export default {
  import_unreadable: {
    status: 400,
    en: 'This file cannot be read. Open it in a spreadsheet and save it as xlsx, without a password, or as CSV in UTF-8.',
    zh: '无法读取该文件。请用表格软件打开，另存为不带密码的 xlsx 文件或 UTF-8 编码的 CSV 文件。',
  },
  import_old_workbook: {
    status: 400,
    en: 'This is an old xls file, or it has a password. Save it as xlsx, without a password.',
    zh: '这是旧版 xls 文件或带有密码。请另存为不带密码的 xlsx 文件。',
  },
  import_encoding: {
    status: 400,
    en: 'This file is neither xlsx nor CSV in UTF-8 or GBK encoding. Save it as one of those.',
    zh: '该文件不是 xlsx，也不是 UTF-8 或 GBK 编码的 CSV。请另存为其中一种格式。',
  },
  import_open_quote: {
    status: 400,
    en: 'A quotation mark in row {{row}} is never closed. Remove it and try again.',
    zh: '第 {{row}} 行的引号没有闭合，请删除后重试。',
  },
  import_no_header: {
    status: 400,
    en: 'No row of column headings was found in the first {{rows}} rows. It needs Name (姓名), with Sex, Birth date, Phone or ID number.',
    zh: '前 {{rows}} 行中没有找到表头。表头须有“姓名”，以及“性别”“出生日期”“联系电话”或“身份证号”。',
  },
  import_column_twice: {
    status: 400,
    en: 'The columns “{{first}}” and “{{second}}” mean the same. Delete or rename one of them.',
    zh: '“{{first}}”与“{{second}}”两列含义相同，请删除其中一列或修改列名。',
  },
  import_no_rows: {
    status: 400,
    en: 'This file has no patients under its headings.',
    zh: '表头下面没有患者数据。',
  },
  import_too_many_rows: {
    status: 413,
    en: 'This file has more than {{max}} rows. Split it into smaller files.',
    zh: '文件超过 {{max}} 行，请拆分成多个文件。',
  },
  import_too_big_unpacked: {
    status: 413,
    en: 'This file is too large once unpacked. Copy only the patient columns into a new file, or save it as CSV.',
    zh: '文件解压后过大。请只把患者信息所在的列复制到新文件，或另存为 CSV。',
  },
  import_too_many_tags: {
    status: 413,
    en: 'This file has more than {{max}} different tags. Check that column, or delete it.',
    zh: '文件中不同的标签超过 {{max}} 个，请检查或删除该列。',
  },
  import_too_many_diagnoses: {
    status: 413,
    en: 'This file has more than {{max}} different diagnoses. Check that column, or delete it.',
    zh: '文件中不同的诊断超过 {{max}} 种，请检查或删除该列。',
  },
};
