import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_IMAGE_MEGABYTES } from 'rules/schemas/images.js';
import { pickImages } from '../../services/device/imagePicker';
import { openSystemSettings } from '../../services/device/systemSettings';
import { removeTemporaryFile } from '../../services/device/temporaryFiles';
import { confirm, toastError } from '../../services/feedback';
import { imageQueryOf, uploadImage } from '../../services/images';
import { readPickedPicture } from '../../services/storage/localPictures';
import { useAction } from '../common/useAction';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useQuery } from '../common/useQuery';

export const useImage = (url, size) =>
  useQuery({ ...imageQueryOf(url, size), enabled: Boolean(url) });

function withoutOversized(picked) {
  const [oversized, others] = partition(picked, ({ size }) => size > MAX_IMAGE_MEGABYTES * 2 ** 20);
  if (oversized.length > 0) toastError({ code: 'too_large', max: `${MAX_IMAGE_MEGABYTES} MB` });
  oversized.forEach(({ uri }) => removeTemporaryFile(uri));
  return others;
}

/** Returns pick({source, limit}), which resolves with the picked images and explains any failure. */
export function usePickImages() {
  const { t } = useTranslation();
  return options =>
    pickImages(options).then(withoutOversized, async error => {
      if (error.code !== 'photo_permission') toastError(error);
      else if (
        await confirm({
          title: t('images.deniedTitle'),
          message: t('images.deniedHint'),
          confirmLabel: t('common.openSettings'),
        })
      ) {
        openSystemSettings();
      }
      return [];
    });
}

/**
 * Uploads a form's picture. One that did not get through is held as `failed`, and stays `isPending`
 * until it is run again or discarded, so that the form is neither sent nor left without it unawares.
 */
export function useUploadImage() {
  const [progress, setProgress] = useState(0);
  const [held, setHeld] = useState(null);
  const discard = () => setHeld(null);
  const action = useAction(
    async picked => {
      const picture = await readPickedPicture(picked);
      setHeld(picture);
      return uploadImage(picture, { onProgress: setProgress });
    },
    { onSuccess: discard, onError: ({ isTemporary }) => isTemporary || discard() },
  );
  const isPending = action.isPending || Boolean(held);
  useLeaveGuard(isPending);
  return { ...action, isPending, progress, failed: action.isPending ? null : held, discard };
}
