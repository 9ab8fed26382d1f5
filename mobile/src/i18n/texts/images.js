export default {
  picture: ['Picture', '图片'],
  open: ['Open picture', '查看图片'],
  reload: ['Picture not loaded. Tap to retry', '图片加载失败，点按重试'],
  camera: ['Take photo', '拍照'],
  library: ['Choose photo', '从相册选择'],
  remove: ['Remove picture', '移除图片'],
  uploading: ['Uploading picture', '正在上传图片'],
  deniedTitle: ['Allow camera and photos', '请允许访问相机和相册'],
  deniedHint: [
    'Access is turned off for this app. You can turn it on in the system settings.',
    '本应用的访问权限已关闭，可在系统设置中开启。',
  ],
};
