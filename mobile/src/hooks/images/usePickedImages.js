import { useEffect, useEffectEvent, useState } from 'react';
import { removeTemporaryFile } from '../../services/device/temporaryFiles';

const removeFile = ({ uri }) => void removeTemporaryFile(uri);

/** Pictures that wait to be sent. Their files go with them, unless `takeAll` gives them away. */
export function usePickedImages() {
  const [images, setImages] = useState([]);

  const removeFiles = useEffectEvent(() => images.forEach(removeFile));
  useEffect(() => () => removeFiles(), []);

  return {
    images,
    add: picked => setImages(before => [...before, ...picked]),
    remove(picked) {
      setImages(before => before.filter(image => image !== picked));
      removeFile(picked);
    },
    takeAll() {
      setImages([]);
      return images;
    },
  };
}
