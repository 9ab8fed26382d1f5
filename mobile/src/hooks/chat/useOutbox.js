// Sending that shows a message at once, keeps it through failures and restarts, and never doubles it.
import map from 'lodash/map';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { afterSuccess } from '../../api/queryClient';
import { haptics } from '../../services/device/haptics';
import { uploadPhoto } from '../../services/images';
import { removeUnsentMessage, unsentMessage } from '../../services/unsentMessages';
import { messageChanged, messageQueued } from '../../store/outbox';
import { serverNow } from '../../store/studioClock';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';

/**
 * `delivered` is the room's messages from the server, newest first. They are returned oldest first
 * as `messages`, followed by those that are `isUnsent`. `deliver(entry)` sends one, and
 * `cacheMessage` gets the server's answer.
 * An entry's `picked` photo, from `keepPhoto`, is uploaded first, for the room's patient, and becomes its `imageUrl`.
 */
export function useOutbox(roomId, delivered, { deliver, cacheMessage, patientId }) {
  const dispatch = useDispatch();
  const me = useMe();
  const outbox = useSelector(state => state.outbox);

  const [upload, setUpload] = useState(null);

  // Each try reads the entry afresh: a second upload would make the repeat a different request.
  async function tryToDeliver({ id }) {
    const { picked, imageUrl } = unsentMessage(id) ?? {};
    if (picked && !imageUrl) {
      const url = await uploadPhoto(picked, {
        patientId,
        onProgress: progress => setUpload({ id, progress }),
      });
      dispatch(messageChanged({ id, imageUrl: url }));
    }
    if (!unsentMessage(id)) return;
    const message = await deliver(unsentMessage(id));
    await afterSuccess(() => cacheMessage(message));
  }

  const { attempt } = useAction(tryToDeliver, {
    // One at a time, so that they arrive in the order they were written.
    scope: { id: roomId },
    onSuccess: (_, { id }) => removeUnsentMessage(id),
    onError: (error, { id }) => {
      haptics.error();
      dispatch(messageChanged({ id, failure: { ...error } }));
    },
  });

  const [messages, arrivedIds] = useMemo(() => {
    const own = outbox
      .filter(entry => entry.roomId === roomId)
      .map(entry => (entry.id === upload?.id ? { ...entry, ...upload } : entry));
    const hasArrived = entry => delivered?.some(({ id }) => id === entry.id);
    return [
      [...(delivered ?? [])].reverse().concat(own.filter(entry => !hasArrived(entry))),
      map(own.filter(hasArrived), 'id'),
    ];
  }, [outbox, roomId, delivered, upload]);

  // The server may have taken a message whose answer never came back.
  useEffect(() => arrivedIds.forEach(removeUnsentMessage), [arrivedIds]);

  const actions = useMemo(() => {
    const start = ({ id }) => void attempt({ id }).catch(() => {});
    return {
      send(content) {
        const entry = {
          ...content,
          id: uuid(),
          roomId,
          isUnsent: true,
          failure: null,
          senderId: me.id,
          senderKind: 'staff',
          senderName: me.displayName,
          senderTitle: me.title,
          sentAt: new Date(serverNow()).toISOString(),
        };
        haptics.sent();
        dispatch(messageQueued(entry));
        start(entry);
      },
      retry(entry, changes) {
        dispatch(messageChanged({ ...changes, id: entry.id, failure: null }));
        start(entry);
      },
      discard: ({ id }) => removeUnsentMessage(id),
    };
  }, [attempt, dispatch, me, roomId]);

  return { messages, ...actions };
}
