import { useEffect, useRef } from 'react';
import { useAction } from '../common/useAction';
import { holdPicture, releasePicture } from '../../services/edits/pictures';

/** Takes the place of an upload in ImageField: the picture waits on the device for its record. */
export function useAttachment() {
  const heldUrl = useRef(null);
  useEffect(() => () => releasePicture(heldUrl.current), []);
  return useAction(async picked => {
    releasePicture(heldUrl.current);
    heldUrl.current = await holdPicture(picked);
    return heldUrl.current;
  });
}
