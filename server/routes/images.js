import { imageQuery, MAX_IMAGE_MEGABYTES } from '../../rules/schemas/images.js';
import { byCaller, limitRequests } from '../middlewares/limits.js';
import { readImage } from '../services/images/access.js';
import { storeImage } from '../services/images/storage.js';
import { get, post } from './core/route.js';

const upload = {
  summary: 'Upload a picture; gives {url}',
  upload: MAX_IMAGE_MEGABYTES,
  status: 201,
  limits: [limitRequests({ by: byCaller, max: 200, minutes: 10 })],
  handle: (scope, { file }) => storeImage(scope, file.buffer),
};

export default [
  post('/images', upload),
  post('/companion/images', { ...upload, access: 'patient' }),
  get('/images/:id', {
    summary: 'A picture or its thumbnail, as JPEG',
    access: 'memberOrPatient',
    query: imageQuery,
    produces: 'image/jpeg',
    handle: (scope, { id, query }) => readImage(scope, id, query.size),
  }),
];
