export default {
  file_missing: {
    status: 400,
    en: 'Send one file as multipart form data, in a field named "file".',
    zh: '请以 multipart 表单的 file 字段上传一个文件。',
  },
  not_an_image: {
    status: 400,
    en: 'This file is not a picture. Use JPEG, PNG, WebP or HEIC.',
    zh: '该文件不是图片，请使用 JPEG、PNG、WebP 或 HEIC 格式。',
  },
  image_of_other_patient: {
    status: 409,
    en: 'This image belongs to another patient’s file.',
    zh: '该图片属于其他患者的档案。',
  },
  too_many_pixels: {
    status: 413,
    en: 'This picture has more than {{max}} megapixels. Send a smaller one.',
    zh: '图片超过 {{max}} 百万像素，请缩小后再发送。',
  },
};
