// Photos in drafts and unsent messages. The store holds {url, name, type, uri}: `url` names the
// encrypted bytes, and `uri` the picker's file, which stands in until those are stored.
// Both are removed once the store no longer holds the photo, whichever action took it out.
import differenceBy from 'lodash/differenceBy';
import once from 'lodash/once';
import { addMiddleware, reportStorageFailure, store } from '../store';
import { selectDraftPhotos } from '../store/drafts';
import { messageChanged } from '../store/outbox';
import { isDataUri } from './device/dataUri';
import { removeTemporaryFile } from './device/temporaryFiles';
import { keepPicture, newPictureUrl, removePicture } from './storage/localPictures';
import { flushStore } from './storage/persistence';

const photosIn = state => [
  ...selectDraftPhotos(state),
  ...state.outbox.flatMap(({ picked }) => (picked?.url ? picked : [])),
];

const storeBytes = ({ url, ...picked }) =>
  keepPicture(url, picked).then(
    isKept => isKept && removeTemporaryFile(picked.uri),
    reportStorageFailure,
  );

/** Starts storing a picked photo, and returns what a draft or message holds of it. */
export function keepPhoto({ uri, name, type }) {
  const photo = { url: newPictureUrl(), name, type };
  storeBytes({ ...photo, uri });
  return isDataUri(uri) ? photo : { ...photo, uri };
}

async function removeUnlessMoved(photos) {
  await flushStore();
  for (const { url, uri } of differenceBy(photos, photosIn(store.getState()), 'url')) {
    await Promise.all([removePicture(url), removeTemporaryFile(uri)]);
  }
}

const removeDroppedPhotos = api => next => action => {
  const before = photosIn(api.getState());
  const result = next(action);
  const dropped = differenceBy(before, photosIn(api.getState()), 'url');
  // A photo that left another tab's draft may be in that tab's unsent message.
  if (dropped.length > 0 && !action.meta?.isShared) {
    removeUnlessMoved(dropped).catch(reportStorageFailure);
  }
  return result;
};

const followStore = once(() => addMiddleware(removeDroppedPhotos));

/** For a start: stores the photos that are still only files. Returns all that the store holds. */
export function resumePhotos() {
  followStore();
  // Release 0.1.0 stored a message with only the picker's uri.
  for (const { id, picked } of store.getState().outbox) {
    if (picked && !picked.url) {
      store.dispatch(messageChanged({ id, picked: { ...picked, url: newPictureUrl() } }));
    }
  }
  const photos = photosIn(store.getState());
  photos.filter(({ uri }) => uri).forEach(storeBytes);
  return photos;
}
