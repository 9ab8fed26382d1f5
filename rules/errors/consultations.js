export default {
  thread_changed: {
    status: 409,
    en: 'Someone has written since the last message you saw.',
    zh: '在您看到的最后一条消息之后，又有新消息。',
  },
  thread_needs_link: {
    status: 409,
    en: 'This patient has not linked the patient app, so a message cannot reach them.',
    zh: '该患者尚未绑定患者端，无法接收消息。',
  },
  not_own_reply: {
    status: 409,
    en: 'A reply can be withdrawn only by its author.',
    zh: '只能撤回自己发送的回复。',
  },
  too_many_alarm_phrases: {
    status: 409,
    en: 'A studio can keep {{max}} alarm phrases. Remove one first.',
    zh: '警示词最多 {{max}} 个，请先删除不用的。',
  },
  too_many_quick_replies: {
    status: 409,
    en: 'A studio can keep {{max}} quick replies. Delete one first.',
    zh: '快捷回复最多 {{max}} 条，请先删除不用的。',
  },
  already_claimed: {
    status: 409,
    en: '{{claimedByName}} has claimed this consultation.',
    zh: '{{claimedByName}} 已认领该咨询。',
  },
};
