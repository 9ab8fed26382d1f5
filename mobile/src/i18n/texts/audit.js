export default {
  title: ['Audit trail', '操作记录'],
  subtitle: ['Who did what in which file', '谁在何时查看或改动了哪位患者的档案'],
  actions: {
    opened: ['Opened', '查看'],
    created: ['Added', '新建'],
    imported: ['Imported', '导入'],
    changed: ['Changed', '修改'],
    exported: ['Exported', '导出'],
    deleted: ['Deleted', '删除'],
  },
  summary: ['{{action}} {{part}}', '{{action}}{{part}}'],
  // In place of `summary`: a reply or a reminder alters nothing that was there.
  changed: {
    consultation: ['Handled the consultation', '处理咨询'],
    followUps: ['Handled follow-ups', '处理随访'],
    notices: ['Followed up a notice', '跟进群发通知'],
  },
  parts: {
    file: ['the file', '档案'],
    files: ['patient files', '档案'],
    details: ['patient details', '基本信息'],
    records: ['condition records', '病情记录'],
    readings: ['readings', '测量数据'],
    followUps: ['follow-ups', '随访'],
    inviteCodes: ['invite codes', '邀请码'],
  },
  patients_one: ['{{count}} patient', '{{count}} 位患者'],
  patients_other: ['{{count}} patients', '{{count}} 位患者'],
  deletedPatient: ['Deleted patient {{id}}', '已删除的患者 {{id}}'],
  pickPatient: ['One patient', '按患者筛选'],
  empty: ['Nothing recorded yet', '暂无操作记录'],
  emptyHint: [
    'An entry appears whenever a member opens, changes, exports or deletes a patient’s file.',
    '成员查看、修改、导出或删除患者档案后，会在这里留下记录。',
  ],
  noMatch: ['No entries match', '没有符合条件的记录'],
  noMatchHint: ['Clear a filter to see more.', '取消筛选可查看更多记录。'],
};
