export default {
  cell_empty: { en: 'This is missing', zh: '未填写' },
  cell_empty_without_id: {
    en: 'This is missing, and there is no 18-character resident ID to take it from',
    zh: '未填写，也没有可用于推算的 18 位身份证号',
  },
  only_age: {
    en: 'An age is not enough. Add the birth date or a resident ID',
    zh: '只有年龄不够，请补充出生日期或身份证号',
  },
  sex_as_digit: {
    en: 'A digit means male in some systems and female in others. Write M or F',
    zh: '数字在不同系统中代表的性别不同，请填写“男”或“女”',
  },
  bad_sex: { en: 'Write M, F or other', zh: '请填写“男”“女”或“其他”' },
  ambiguous_date: {
    en: 'Day and month could be either way round. Write the year first, such as 1950-03-05',
    zh: '无法分辨月和日，请按年、月、日填写，如 1950-03-05',
  },
  date_as_number: {
    en: 'This looks like a date shown as a number. Format the column as dates and save again',
    zh: '日期被显示成了数字，请把该列设为日期格式后重新保存',
  },
  birth_in_future: { en: 'This is in the future', zh: '出生日期晚于今天' },
  differs_from_id: {
    en: 'The resident ID says otherwise. Correct one of the two',
    zh: '与身份证号不一致，请核对',
  },
  id_without_date: {
    en: 'This resident ID holds no real birth date',
    zh: '身份证号中的出生日期无效',
  },
  number_damaged: {
    en: 'A spreadsheet took this for a number and lost its last digits. Format the column as text and enter it again',
    zh: '表格软件把它当成了数字，末尾几位已丢失。请把该列设为文本格式后重新填写',
  },
  garbled_text: {
    en: 'Some characters were lost when the file was saved. Save the original as xlsx',
    zh: '保存文件时有字符变成了乱码，请把原文件另存为 xlsx',
  },
  not_words: {
    en: 'This has no words in it. Check that the row’s cells are under the right headings',
    zh: '内容不是文字，请检查这一行是否错列',
  },
  extra_cells: {
    en: 'The row has more cells than there are headings. Put quotation marks round any cell that holds the separator',
    zh: '这一行的列数多于表头，含有分隔符的内容请加上英文双引号',
  },
};
