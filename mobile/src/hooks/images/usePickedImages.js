import { useSelector } from 'react-redux';
import { keepPhoto } from '../../services/messagePhotos';
import { photosKeyOf } from '../../store/drafts';
import { useDraft } from '../common/useDraft';

const NONE = [];

/** The photos in a conversation's composer. They are a draft, as its text is. */
export function usePickedImages(roomId) {
  const key = photosKeyOf(roomId);
  const images = useSelector(({ drafts }) => drafts[key] ?? NONE);
  const { readDraft, saveDraft } = useDraft(key);

  const current = () => readDraft() ?? NONE;
  const save = photos => saveDraft(photos.length > 0 ? photos : null);
  const putBack = photos => save([...current(), ...photos]);

  return {
    images,
    add: picked => putBack(picked.map(keepPhoto)),
    putBack,
    remove: ({ url }) => save(current().filter(photo => photo.url !== url)),
    takeAll() {
      const photos = current();
      save(NONE);
      return photos;
    },
  };
}
