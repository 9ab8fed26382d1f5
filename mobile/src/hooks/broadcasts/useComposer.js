// From a filled-in composer, through the review, to the broadcast's own screen.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from 'rules/errors/index.js';
import * as api from '../../api/broadcasts';
import { queryClient } from '../../api/queryClient';
import { haptics } from '../../services/device/haptics';
import { confirm, toast } from '../../services/feedback';
import { useAudiencePreview } from '../audiences/useAudiencePreview';
import { useAction } from '../common/useAction';
import { broadcastKey, BROADCAST_SUBJECTS } from './useBroadcasts';
import { useComposerForm } from './useComposerForm';

/** With `isEdit`, `start` holds the id of the scheduled broadcast to change. */
export function useComposer({ draftKey, start, isEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useComposerForm(draftKey, start);
  const { form } = draft;
  const [review, setReview] = useState(null);
  const { correctsId } = start;
  const preview = useAudiencePreview(
    'broadcast',
    correctsId ? { correctsId } : { audience: form.watch('audience') },
    api.previewBroadcast,
  );
  const check = useAction(api.reviewBroadcast);
  const send = useAction(isEdit ? api.editBroadcast : api.sendBroadcast, {
    reloads: BROADCAST_SUBJECTS,
    onSuccess: broadcast => queryClient.setQueryData(broadcastKey(broadcast.id), broadcast),
  });

  function finish(broadcastId) {
    draft.discardDraft();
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
    draft.renewId();
    if (opens) navigation.push('Broadcast', { broadcastId: earlier.id });
  }

  return {
    ...draft,
    preview,
    review,
    closeReview: () => setReview(null),

    openReview: form.submitWith(async body => {
      const { earlier, ...result } = await check.attempt(body);
      if (isEdit && earlier.state !== 'scheduled') throw new Refusal('not_scheduled');
      if (earlier && !isEdit) await offerEarlier(earlier, body);
      else setReview({ ...result, body });
    }),

    async send() {
      // A retry must find its id again, even if nothing was typed.
      draft.saveDraftNow();
      const broadcast = await send.attempt(review.body);
      haptics.sent();
      toast(
        broadcast.sentAt
          ? t('broadcasts.sentTo', { count: broadcast.recipientCount })
          : t('broadcasts.scheduledToast'),
      );
      setReview(null);
      finish(broadcast.id);
    },
  };
}
