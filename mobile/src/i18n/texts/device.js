export default {
  certificate: {
    title: ['The server’s certificate is not trusted', '服务器证书不受信任'],
    message: [
      'This phone does not trust the server’s certificate. Check the phone’s date and whether the Wi-Fi needs a sign-in, then ask your IT staff.',
      '本机不信任服务器的证书。请检查手机日期是否正确、Wi-Fi 是否需要登录，仍不行请联系信息科。',
    ],
  },
  keystore: {
    title: ['Secure storage is not working', '安全存储不可用'],
    problem: [
      'This phone cannot unlock or protect the app’s data, so the app has not started. No alerts will arrive here.',
      '本机无法解锁或加密应用数据，因此应用没有启动，也不会收到提醒。',
    ],
    hint: [
      'Nothing has been deleted. Try again, and restart the phone if that does not help. Meanwhile, use the app in a browser.',
      '所有内容都没有被删除。请重试；如果仍然不行，请重启手机。其间可在浏览器中使用。',
    ],
    lastResort: [
      'As a last resort, clear the app’s storage in the phone’s settings. That loses unsynced edits, unsent messages and drafts.',
      '最后的办法是在系统设置中清除本应用的数据，但未同步的修改、未发出的消息和草稿会丢失。',
    ],
  },
};
