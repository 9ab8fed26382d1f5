// Writing a reply or a staff note. Each has a draft of its own, so a note cannot go out as a reply.
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { completeMention } from 'rules/mentions.js';
import { maxScales } from '../../config/theme';
import { useDraft } from '../../hooks/common/useDraft';
import { useConcernChoice } from '../../hooks/concerns/useConcernChoice';
import { useAnnounceTyping } from '../../hooks/consultations/usePresence';
import { usePickedImages } from '../../hooks/images/usePickedImages';
import { noteKeyOf, replyKeyOf } from '../../store/drafts';
import { Composer } from '../chat/Composer';
import { Chip, Fill, IconButton, Row, Text } from '../common';
import { ResolveWithReply } from '../concerns/ResolveWithReply';
import { ImageSourceButtons } from '../images/ImageSourceButtons';
import { PickedImages } from '../images/PickedImages';
import { QuickReplyPicker } from '../quickReplies/QuickReplyPicker';
import { MentionChoices } from './MentionChoices';
import { ReplyWarning } from './ReplyWarning';

const MAX_IMAGES = 9;

const followedBy = added => text => [text.trimEnd(), added].filter(Boolean).join('\n');

/** `onSend` gets a list of messages. `ref.takeBack(messages)` returns unsent ones for editing. */
export function ThreadComposer({ ref, consultation, seenSeq, onSend }) {
  const { t } = useTranslation();
  const { id, patient } = consultation;
  const composer = useRef(null);
  const [replyKey, noteKey] = [replyKeyOf(id), noteKeyOf(id)];
  const [replyDraft, noteDraft] = [useDraft(replyKey), useDraft(noteKey)];
  const { images, ...pictures } = usePickedImages(id);
  const [isNote, setIsNote] = useState(
    () => Boolean(noteDraft.readDraft()) && !replyDraft.readDraft() && images.length === 0,
  );
  const [isPicking, setIsPicking] = useState(false);
  const choice = useConcernChoice(patient.id);
  const announceTyping = useAnnounceTyping(id);
  // A message that arrives during typing does not count as seen: the user may have missed it.
  const seenAtStart = useRef(null);

  function onTyped(text) {
    if (text) announceTyping();
    if (!isNote) seenAtStart.current = text ? (seenAtStart.current ?? seenSeq) : null;
  }

  function send(text) {
    if (isNote) return onSend([{ kind: 'note', text }]);
    const lastSeenSeq = seenAtStart.current ?? seenSeq;
    const photos = pictures.takeAll().map(picked => ({ text: '', picked }));
    const [first, ...others] = [...(text ? [{ text }] : []), ...photos];
    const parts = [{ ...first, resolves: choice.resolves }, ...others];
    choice.setTickedIds([]);
    onSend(parts.map(part => ({ ...part, kind: 'message', lastSeenSeq })));
  }

  useImperativeHandle(ref, () => ({
    takeBack(messages) {
      const restore = followedBy(messages.flatMap(({ text }) => text || []).join('\n'));
      if (isNote) replyDraft.saveDraft(restore(replyDraft.readDraft() ?? ''));
      else composer.current.edit(restore);
      setIsNote(false);
      choice.setTickedIds(messages.flatMap(({ resolves }) => resolves ?? []));
      pictures.putBack(messages.flatMap(({ picked }) => picked ?? []));
    },
  }));

  const noteTools = (
    <>
      <Fill>
        <Text variant="tag" color="caution" maxScale={maxScales.header}>
          {t('consultations.noteHint')}
        </Text>
      </Fill>
      <IconButton
        label={t('consultations.mention')}
        icon="at"
        color="caution"
        onPress={() => composer.current.edit(text => `${text}@`)}
      />
    </>
  );
  const replyTools = (
    <>
      <Fill />
      <IconButton
        label={t('quickReplies.title')}
        icon="lightning-bolt-outline"
        onPress={() => setIsPicking(true)}
      />
      <ImageSourceButtons
        isCompact
        limit={MAX_IMAGES - images.length}
        disabled={images.length >= MAX_IMAGES}
        onPicked={pictures.add}
      />
    </>
  );

  return (
    <>
      <Composer
        ref={composer}
        draftKey={isNote ? noteKey : replyKey}
        label={isNote ? t('consultations.noteLabel') : t('consultations.replyTo', patient)}
        isNote={isNote}
        hasAttachments={!isNote && images.length > 0}
        onTyped={onTyped}
        onSend={send}
      >
        {text => (
          <>
            {isNote ? (
              <MentionChoices
                text={text}
                onPick={member => composer.current.edit(typed => completeMention(typed, member))}
              />
            ) : (
              <>
                <ReplyWarning consultation={consultation} />
                <ResolveWithReply choice={choice} isWriting={Boolean(text) || images.length > 0} />
              </>
            )}
            {!isNote && images.length > 0 && (
              <PickedImages images={images} onRemove={pictures.remove} />
            )}
            <Row gap={isNote ? 'sm' : 'xs'}>
              <Chip
                role="checkbox"
                icon="lock-outline"
                label={t('consultations.note')}
                isSelected={isNote}
                onPress={() => setIsNote(!isNote)}
              />
              {isNote ? noteTools : replyTools}
            </Row>
          </>
        )}
      </Composer>
      {isPicking && (
        <QuickReplyPicker
          patientName={patient.name}
          onPick={text => composer.current.edit(followedBy(text))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
