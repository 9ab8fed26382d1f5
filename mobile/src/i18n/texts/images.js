export default {
  picture: ['Picture', '图片'],
  open: ['Open picture', '查看图片'],
  reload: ['Picture not loaded. Tap to retry', '图片加载失败，点按重试'],
  reloadFull: ['Full size not loaded. Try again', '原图加载失败，点按重试'],
  zoomIn: ['Zoom in', '放大'],
  zoomOut: ['Zoom out', '缩小'],
  rotate: ['Rotate', '旋转'],
  camera: ['Take photo', '拍照'],
  library: ['Choose photo', '从相册选择'],
  remove: ['Remove picture', '移除图片'],
  uploading: ['Uploading picture', '正在上传图片'],
  notUploaded: [
    'The picture has not been uploaded. Try again, or remove it to go on without it.',
    '图片尚未上传。请重试，或移除图片后继续。',
  ],
  deniedTitle: ['Allow camera and photos', '请允许访问相机和相册'],
  deniedHint: [
    'Access is turned off for this app. You can turn it on in the system settings.',
    '本应用的访问权限已关闭，可在系统设置中开启。',
  ],
};
