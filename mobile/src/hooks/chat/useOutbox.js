// Sending that shows a message at once, keeps it through failures and restarts, and never doubles it.
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { uploadImage } from '../../api/images';
import { haptics } from '../../services/haptics';
import { serverNow } from '../../services/studioClock';
import { removeUnsentMessage, unsentMessage } from '../../services/unsentMessages';
import { messageChanged, messageQueued, messageRemoved } from '../../store/outbox';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';

/**
 * `delivered` is the room's messages from the server, newest first, and `deliver(entry)` sends one.
 * Returns them oldest first as `messages`, followed by those that are `isUnsent`.
 * An entry's `picked` image is uploaded first, for the room's patient, and becomes its `imageUrl`.
 */
export function useOutbox(roomId, delivered, deliver, patientId) {
  const dispatch = useDispatch();
  const me = useMe();
  const outbox = useSelector(state => state.outbox);

  const [upload, setUpload] = useState(null);

  // Each try reads the entry afresh: a second upload would make the repeat a different request.
  async function tryToDeliver({ id }) {
    const { picked, imageUrl } = unsentMessage(id) ?? {};
    if (picked && !imageUrl) {
      const url = await uploadImage(picked, {
        patientId,
        onProgress: progress => setUpload({ id, progress }),
      });
      dispatch(messageChanged({ id, imageUrl: url }));
    }
    if (unsentMessage(id)) await deliver(unsentMessage(id));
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
      own.filter(hasArrived).map(({ id }) => id),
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
      /** For editing, so its photo stays on the phone. */
      takeOut: ({ id }) => dispatch(messageRemoved(id)),
    };
  }, [attempt, dispatch, me, roomId]);

  return { messages, ...actions };
}
