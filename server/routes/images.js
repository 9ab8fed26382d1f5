import { imageQuery, MAX_IMAGE_MEGABYTES, uploadQuery } from '../../rules/schemas/images.js';
import { byCaller, limitRequests } from '../middlewares/limits.js';
import { readImage } from '../services/images/access.js';
import { readScreenImage } from '../services/images/screenSize.js';
import { storeImage } from '../services/images/storage.js';
import { NO_ENTRY, opens, ownersOf } from './core/audit.js';
import { get, post } from './core/route.js';
import { OWN_WRITES } from './core/transactions.js';

const upload = {
  upload: MAX_IMAGE_MEGABYTES,
  status: 201,
  transaction: OWN_WRITES,
  limits: [limitRequests({ by: byCaller, max: 200, minutes: 10 })],
};

export default [
  post('/images', {
    ...upload,
    summary: 'Upload a picture; gives {url}. With a patientId, it is deleted with that patient',
    query: uploadQuery,
    // A picture changes a file only once it is attached.
    audit: NO_ENTRY,
    handle: (scope, { file, query }) => storeImage(scope, file.buffer, query.patientId),
  }),
  post('/companion/images', {
    ...upload,
    summary: 'Upload a picture; gives {url}',
    access: 'patient',
    handle: (scope, { file }) => storeImage(scope, file.buffer, scope.patient.id),
  }),
  get('/images/:id', {
    summary: 'A picture as JPEG: in full, no larger than a phone can draw, or as a thumbnail',
    access: 'memberOrPatient',
    query: imageQuery,
    produces: 'image/jpeg',
    audit: opens(ownersOf('images', 'ownerPatientId')),
    handle: (scope, { id, query }) =>
      query.size === 'screen' ? readScreenImage(scope, id) : readImage(scope, id, query.size),
  }),
];
