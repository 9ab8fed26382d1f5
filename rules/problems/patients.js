export default {
  bad_phone: {
    en: 'Enter one phone number of 5 to 20 digits',
    zh: '请输入一个 5 至 20 位的电话号码',
  },
  bad_id_number: { en: 'Use 5 to 30 letters and digits', zh: '请输入 5 至 30 位字母或数字' },
  bad_id_check: {
    en: 'This resident ID fails its check digit. Look for a typing slip',
    zh: '身份证号校验位不符，请检查是否输错',
  },
  empty_record: {
    en: 'Add a rhythm, symptoms, medications or a picture',
    zh: '请至少填写心律、症状、用药或添加图片',
  },
  diastolic_not_lower: { en: 'Diastolic must be lower than systolic', zh: '舒张压必须低于收缩压' },
};
