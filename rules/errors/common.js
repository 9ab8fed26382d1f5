export default {
  invalid: { status: 400, en: 'Some of the input is not valid.', zh: '部分内容填写有误。' },
  malformed_request: {
    status: 400,
    en: 'The request cannot be read. Send well-formed JSON in UTF-8.',
    zh: '无法读取请求，请使用 UTF-8 编码的合法 JSON。',
  },
  unsupported_character: {
    status: 400,
    en: 'The text holds a NUL or a broken character. Remove it and try again.',
    zh: '文字中含有空字符或损坏的字符，请删除后重试。',
  },
  too_deep: {
    status: 400,
    en: 'The request is nested more than {{max}} levels deep.',
    zh: '请求的嵌套超过 {{max}} 层。',
  },
  bad_cursor: {
    status: 400,
    en: 'This cursor does not belong to this list. Start from the first page.',
    zh: '分页位置无效，请从第一页重新加载。',
  },
  future_date: { status: 400, en: 'This cannot be in the future.', zh: '不能晚于现在。' },
  not_found: {
    status: 404,
    en: 'This does not exist, or has been deleted.',
    zh: '内容不存在或已被删除。',
  },
  id_in_use: {
    status: 409,
    en: 'Something else has already been saved under this id. Check whether an earlier try went through.',
    zh: '该编号下已保存过其他内容，请先确认之前的操作是否已经成功。',
  },
  edit_conflict: {
    status: 409,
    en: 'A colleague has changed this since you last saw it.',
    zh: '在您上次查看之后，同事已修改了此内容。',
  },
  too_large: {
    status: 413,
    en: 'The request is larger than {{max}}.',
    zh: '请求大小超过 {{max}}。',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Wait {{minutes}} min and try again.',
    zh: '尝试次数过多，请 {{minutes}} 分钟后再试。',
  },
  server_error: {
    status: 500,
    en: 'The server could not finish this. Try again.',
    zh: '服务器未能完成操作，请重试。',
  },
  unavailable: {
    status: 503,
    en: 'The server cannot reach its database or Redis just now. Try again in a moment.',
    zh: '服务器暂时无法连接数据库或 Redis，请稍后重试。',
  },
  storage_full: {
    status: 507,
    en: 'The server’s disk is full, so this was not saved. Tell your administrator.',
    zh: '服务器磁盘已满，内容未能保存，请联系管理员。',
  },
};
