export default {
  tags: ['Tags', '标签'],
  newTag: ['New tag', '新建标签'],
  tagName: ['Tag name', '标签名称'],
  createTag: ['Create tag', '创建标签'],
  diagnoses: ['Diagnoses', '诊断'],
  addDiagnosis: ['Add diagnosis', '添加诊断'],
  searchDiagnosis: ['Name, short name or ICD-10 code', '名称、简称或 ICD-10 编码'],
  useTyped: ['Use “{{text}}” as typed', '使用“{{text}}”'],
};
