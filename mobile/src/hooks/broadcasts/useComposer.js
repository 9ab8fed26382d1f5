// From a filled-in composer, through the review, to the broadcast's own screen.
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from 'rules/errors/index.js';
import * as api from '../../api/broadcasts';
import { queryClient } from '../../api/queryClient';
import { haptics } from '../../services/device/haptics';
import { confirm, toast, toastError } from '../../services/feedback';
import { useAudiencePreview } from '../audiences/useAudiencePreview';
import { useAction } from '../common/useAction';
import { broadcastKey, BROADCAST_SUBJECTS } from './useBroadcasts';
import { useComposerForm } from './useComposerForm';

const REVIEWED = ['audience', 'text', 'imageUrl', 'asksConfirmation', 'sendAt'];

/** `source` is useComposerForm's; its `saved` is the scheduled broadcast to change, if any. */
export function useComposer(source) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useComposerForm(source);
  const [review, setReview] = useState(null);
  const isEdit = Boolean(source.saved);
  const correctsId = form.getValues('correctsId');
  const preview = useAudiencePreview(
    'broadcast',
    correctsId ? { correctsId } : { audience: form.watch('audience') },
    api.previewBroadcast,
  );
  const check = useAction(api.reviewBroadcast);
  const sending = useAction(isEdit ? api.editBroadcast : api.sendBroadcast, {
    reloads: BROADCAST_SUBJECTS,
    onSuccess: broadcast => queryClient.setQueryData(broadcastKey(broadcast.id), broadcast),
  });

  function finish(broadcastId) {
    form.discardDraft();
    if (isEdit) navigation.popTo('Broadcast', { broadcastId });
    else navigation.replace('Broadcast', { broadcastId });
  }

  // The answer to an earlier try was lost, and the broadcast exists.
  async function offerEarlier(earlier, body) {
    const opens = await confirm({
      title: t('broadcasts.earlier.title'),
      message: earlier.text,
      confirmLabel: t('broadcasts.earlier.open'),
      cancelLabel: t('common.keepEditing'),
    });
    if (opens && earlier.text === body.text) return finish(earlier.id);
    form.renewId();
    if (opens) navigation.push('Broadcast', { broadcastId: earlier.id });
  }

  const openReview = form.submitWith(async (body, patch, { latest, track }) => {
    const { earlier, ...result } = await check.attempt(body);
    const isGone = isEdit && earlier.state !== 'scheduled';
    if (isGone && !(form.getValues('wasTried') && earlier.state === 'sent')) {
      throw new Refusal('not_scheduled');
    }
    if (isGone || (earlier && !isEdit)) return offerEarlier(earlier, body);
    // Whoever edits it sends it, so every part has to be as they reviewed it.
    const request = isEdit ? { ...patch, id: body.id, seen: pick(latest, REVIEWED) } : body;
    setReview({ ...result, body, request, track });
  });

  async function send() {
    // This also stores a draft if nothing was typed, so that a retry finds its id again.
    form.setValue('wasTried', true);
    const broadcast = await review.track(() => sending.attempt(review.request));
    haptics.sent();
    toast(
      broadcast.sentAt
        ? t('broadcasts.sentTo', { count: broadcast.recipientCount })
        : t('broadcasts.scheduledToast'),
    );
    setReview(null);
    finish(broadcast.id);
  }

  function reviewAgain(error) {
    if (!error.theirs) throw error;
    setReview(null);
    toastError(error);
    form.follow(error.theirs);
    return openReview();
  }

  return {
    form,
    preview,
    review,
    openReview,
    closeReview: () => setReview(null),
    send: () => send().catch(reviewAgain),
  };
}
