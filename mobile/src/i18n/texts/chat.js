export default {
  send: ['Send', '发送'],
  sending: ['Sending', '发送中'],
  sent: ['Sent', '已发送'],
  read: ['Read', '已读'],
  unsent: ['Not sent', '未发送'],
  draft: ['Draft', '草稿'],
  addNote: ['Add note', '添加备注'],
  newMessages: ['New messages', '以下是新消息'],
  toLatest: ['Go to the latest message', '回到最新消息'],
  notSent: ['Not sent – tap to retry', '未发送，点按重试'],
  discard: ['Discard unsent message', '删除未发送的消息'],
  discardTitle: ['Discard this unsent message?', '删除这条未发送的消息？'],
};
