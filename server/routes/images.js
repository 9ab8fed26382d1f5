import { imageQuery, MAX_IMAGE_MEGABYTES, uploadQuery } from '../../rules/schemas/images.js';
import { byCaller, limitRequests } from '../middlewares/limits.js';
import { readImage } from '../services/images/access.js';
import { storeImage } from '../services/images/storage.js';
import { get, post } from './core/route.js';

const upload = {
  upload: MAX_IMAGE_MEGABYTES,
  status: 201,
  limits: [limitRequests({ by: byCaller, max: 200, minutes: 10 })],
};

export default [
  post('/images', {
    ...upload,
    summary: 'Upload a picture; gives {url}. With a patientId, it is deleted with that patient',
    query: uploadQuery,
    handle: (scope, { file, query }) => storeImage(scope, file.buffer, query.patientId),
  }),
  post('/companion/images', {
    ...upload,
    summary: 'Upload a picture; gives {url}',
    access: 'patient',
    handle: (scope, { file }) => storeImage(scope, file.buffer, scope.patient.id),
  }),
  get('/images/:id', {
    summary: 'A picture or its thumbnail, as JPEG',
    access: 'memberOrPatient',
    query: imageQuery,
    produces: 'image/jpeg',
    handle: (scope, { id, query }) => readImage(scope, id, query.size),
  }),
];
