export default {
  reconnecting: ['Reconnecting live updates…', '正在恢复实时更新…'],
  notRefreshed: ['Couldn’t refresh', '刷新失败'],
  lastUpdated: ['Last updated {{time}}', '更新于{{time}}'],
  waiting_one: ['{{count}} edit waiting', '{{count}} 项修改待同步'],
  waiting_other: ['{{count}} edits waiting', '{{count}} 项修改待同步'],
  refused_one: ['{{count}} edit could not be saved', '{{count}} 项修改未能保存'],
  refused_other: ['{{count}} edits could not be saved', '{{count}} 项修改未能保存'],
  overtaken_one: ['{{count}} edit of yours was not kept', '您有 {{count}} 项修改未被保留'],
  overtaken_other: ['{{count}} edits of yours were not kept', '您有 {{count}} 项修改未被保留'],
  youWrote: ['You wrote', '您的修改'],
  keptInstead: ['Kept instead', '实际保留的内容'],
  applyAgain: ['Apply mine again', '重新应用我的修改'],
  dismiss: ['Dismiss', '知道了'],
  compare: ['Compare and choose', '对比并选择'],
  leftOut: {
    tagIds: [
      '{{name}} was saved without a tag that has been deleted.',
      '{{name}}的资料已保存，但所选的一个标签已被删除。',
    ],
    diagnosisIds: [
      '{{name}} was saved without a diagnosis that has been deleted.',
      '{{name}}的资料已保存，但所选的一个诊断已被删除。',
    ],
  },
  lost_one: [
    'You were removed from the studio, so {{count}} unsynced edit was discarded.',
    '您已被移出工作室，{{count}} 项未同步的修改已被丢弃。',
  ],
  lost_other: [
    'You were removed from the studio, so {{count}} unsynced edits were discarded.',
    '您已被移出工作室，{{count}} 项未同步的修改已被丢弃。',
  ],
  notStored: [
    'This device cannot store your edits. Keep the app open until they have synced.',
    '本机无法暂存您的修改，同步完成前请勿关闭应用。',
  ],
  unreadable: {
    title: ['Can’t read saved data', '无法读取本机数据'],
    parts: {
      edits: ['Any unsynced edits', '未同步的修改（如有）'],
      outbox: ['Any unsent messages', '未发出的消息（如有）'],
      drafts: ['Any drafts', '草稿（如有）'],
      signIn: ['Your sign-in or settings', '登录状态或设置'],
    },
    hint: [
      'Nothing has been deleted. Try again, and restart the device if that does not help.',
      '这些内容没有被删除。请重试；如果仍然不行，请重启设备。',
    ],
    discard: ['Discard and continue', '放弃并继续'],
    discardTitle: ['Discard what can’t be read?', '放弃无法读取的内容？'],
    discardHint: [
      'This cannot be undone. What has reached the server is safe. Check your latest records and replies afterwards.',
      '放弃后无法恢复。已同步到服务器的内容不受影响，之后请核对最近的记录和回复。',
    ],
  },
  notSaved: ['Not saved on this device', '本机没有缓存此内容'],
  notSavedHint: ['It will load when the connection is back.', '恢复连接后会自动加载。'],
  olderNotSaved: ['The rest needs a connection.', '更多内容需要联网查看。'],
  needsConnection: [
    "Can't reach the server. This needs a connection.",
    '无法连接服务器，此操作需要联网。',
  ],
  pending: ['Pending', '待同步'],
  notSynced: ['Not saved', '未保存'],
  title: ['Unsynced edits', '未同步的修改'],
  empty: ['Everything is synced', '已全部同步'],
  emptyHint: [
    'Edits made without a connection wait here until the server is back.',
    '离线时所做的修改会在这里等待，恢复连接后自动同步。',
  ],
  kinds: {
    addRecord: ['New record', '新增记录'],
    editRecord: ['Record edit', '修改记录'],
    editPatient: ['Patient edit', '修改患者资料'],
  },
  fieldReason: ['{{field}}: {{reason}}', '{{field}}：{{reason}}'],
  pickDeleted: ['something you picked has since been deleted.', '所选内容已被删除。'],
  patientDeleted: [
    'This patient has been deleted, so the edit cannot be saved.',
    '该患者已被删除，此项修改无法保存。',
  ],
  fix: ['Fix', '修改'],
  discardTitle: ['Discard this edit?', '放弃这项修改？'],
  discardHint: [
    'It is only on this device, and cannot be brought back.',
    '它只保存在本机，放弃后无法恢复。',
  ],
  signOutTitle: ['Sign out and lose unsent work?', '仍要退出登录？'],
  signOutEdits_one: [
    '{{count}} edit has not reached the server.',
    '{{count}} 项修改尚未同步到服务器。',
  ],
  signOutEdits_other: [
    '{{count}} edits have not reached the server.',
    '{{count}} 项修改尚未同步到服务器。',
  ],
  signOutMessages_one: ['{{count}} message has not been sent.', '{{count}} 条消息尚未发出。'],
  signOutMessages_other: ['{{count}} messages have not been sent.', '{{count}} 条消息尚未发出。'],
  signOutHint: ['Once you sign out, this cannot be brought back.', '退出后这些内容将无法找回。'],
  staySignedIn: ['Stay signed in', '暂不退出'],
  errors: {
    picture_unreadable: [
      'This device could not read the picture. Try again, or attach it again.',
      '本机无法读取这张图片，请重试或重新添加。',
    ],
    picture_lost: [
      'The picture is no longer on this device. Attach it again.',
      '本机已找不到这张图片，请重新添加。',
    ],
  },
};
