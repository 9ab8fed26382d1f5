import { useEffect, useRef } from 'react';
import { stagePicture, releasePicture } from '../../services/storage/localPictures';
import { useAction } from '../common/useAction';

/** Takes the place of an upload in ImageField: the picture waits on the device for its record. */
export function useAttachment() {
  const stagedUrl = useRef(null);
  useEffect(() => () => releasePicture(stagedUrl.current), []);
  return useAction(async picked => {
    releasePicture(stagedUrl.current);
    stagedUrl.current = await stagePicture(picked);
    return stagedUrl.current;
  });
}
