export default {
  send: ['Send', '发送'],
  sending: ['Sending', '发送中'],
  sent: ['Sent', '已发送'],
  notSent: ['Not sent – tap to retry', '未发送，点按重试'],
  discard: ['Discard unsent message', '删除未发送的消息'],
  discardTitle: ['Discard this unsent message?', '删除这条未发送的消息？'],
};
