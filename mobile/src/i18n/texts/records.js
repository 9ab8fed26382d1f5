export default {
  add: ['Add record', '添加记录'],
  edit: ['Edit record', '编辑记录'],
  retract: ['Retract record', '撤销记录'],
  retractHint: [
    'It stays in the timeline, struck through, with your name and reason. This cannot be undone.',
    '撤销后记录仍保留在时间线中，加删除线并注明您的姓名和原因。此操作无法恢复。',
  ],
  empty: ['No records yet', '暂无病情记录'],
  emptyHint: [
    'Visits, ECGs and submitted follow-ups appear here.',
    '就诊、心电图和已提交的随访都会显示在这里。',
  ],
  date: ['Date', '日期'],
  type: ['Type', '类型'],
  types: {
    visit: ['Visit', '就诊'],
    ecg: ['ECG', '心电图'],
    medication_change: ['Medication change', '用药调整'],
    event: ['Event', '事件'],
    note: ['Note', '备注'],
  },
  rhythm: ['Rhythm', '心律'],
  rhythms: { AF: ['AF', '房颤'], sinus: ['Sinus', '窦性'], other: ['Other', '其他'] },
  symptoms: ['Symptoms', '症状'],
  medications: ['Medications', '用药'],
  attachment: ['Attachment', '附件'],
};
