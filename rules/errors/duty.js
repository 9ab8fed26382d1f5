export default {
  already_over: {
    status: 400,
    en: 'That has already passed in the studio’s time zone.',
    zh: '按工作室时区，该时间已过。',
  },
  cover_is_self: {
    status: 400,
    en: 'Choose a colleague to cover for you.',
    zh: '请选择一位同事代班。',
  },
  colleague_away: {
    status: 409,
    en: '{{name}} is away until {{until}}. Choose someone else.',
    zh: '{{name}}休假至 {{until}}，请选择其他同事。',
  },
  shift_changed: {
    status: 409,
    en: 'This was changed or deleted on another device.',
    zh: '此安排已在其他设备上被修改或删除。',
  },
  too_many_shifts: {
    status: 409,
    en: 'There can be {{max}} of these at most. Delete one first.',
    zh: '最多 {{max}} 条，请先删除一条。',
  },
};
