export default {
  thread_changed: {
    status: 409,
    en: 'Someone has written since the last message you saw.',
    zh: '在您看到的最后一条消息之后，又有新消息。',
  },
  already_claimed: {
    status: 409,
    en: '{{claimedByName}} has claimed this consultation.',
    zh: '{{claimedByName}} 已认领该咨询。',
  },
};
