export default {
  title: ['Team Chat', '团队聊天'],
  memberCount_one: ['{{count}} member', '{{count}} 位成员'],
  memberCount_other: ['{{count}} members', '{{count}} 位成员'],
};
