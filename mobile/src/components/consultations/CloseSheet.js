// Closing a thread, with the offer to file its episode.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MAX_FILED_MESSAGES } from 'rules/schemas/consultations.js';
import { useMe } from '../../hooks/accounts/useAccount';
import { useCreate } from '../../hooks/common/useCreate';
import { useConcernChoice } from '../../hooks/concerns/useConcernChoice';
import { isFileable, useFilingForm } from '../../hooks/consultations/useFilingForm';
import { useClose } from '../../hooks/consultations/useThread';
import { toast, toastError } from '../../services/feedback';
import { selectHasThreadDraft } from '../../store/drafts';
import { Banner, Sheet, Skeleton, Text } from '../common';
import { ConcernChoices } from '../concerns/ConcernChoices';
import { ConcernsFailure, useHasFailed } from '../concerns/ConcernsFailure';
import { FormActions, SwitchRow } from '../forms';
import { FilingFields } from './FilingFields';
import { QuotedMessage } from './QuotedMessage';

const episodeOf = (messages, closedSeq = 0) =>
  messages
    .filter(message => isFileable(message) && message.seq > closedSeq)
    .slice(-MAX_FILED_MESSAGES);

function OpenConcerns({ choice }) {
  const { t } = useTranslation();
  const { query, groups } = choice;
  const hasFailed = useHasFailed(query);
  return (
    <>
      {hasFailed && <ConcernsFailure query={query} />}
      {!hasFailed && !query.data && <Skeleton rows={1} />}
      {groups.length > 0 && <Text variant="label">{t('concerns.closing.question')}</Text>}
      <ConcernChoices choice={choice} />
    </>
  );
}

export function CloseSheet({ consultation, messages, seenSeq, newestSeq, onClose }) {
  const { t } = useTranslation();
  const me = useMe();
  const { id, state, needsDoctor, claimedBy, claimedByName } = consultation;
  const [openedAt] = useState({ seenSeq, closedSeq: consultation.closedSeq });
  const episode = episodeOf(messages, openedAt.closedSeq);
  const filing = useFilingForm(id, episode);
  const [isFiling, setIsFiling] = useState(Boolean(filing.form.getValues('summary')));
  const [isHeld, setIsHeld] = useState(false);
  const hasDraft = useSelector(stored => selectHasThreadDraft(stored, id));
  const closing = useClose(id);
  const closeAndFile = useCreate(({ request, ...record }) =>
    closing.attempt({ ...request, record }),
  );
  const choice = useConcernChoice(consultation.patientId);
  const { resolves } = choice;
  const closeLabel = resolves ? 'concerns.closing.label' : 'consultations.closeNow';
  const unseen = episode.filter(
    ({ seq, senderId }) => seq > openedAt.seenSeq && senderId !== me.id,
  );

  async function close(record) {
    const request = { lastSeenSeq: isHeld ? newestSeq : openedAt.seenSeq, resolves };
    try {
      await (record ? closeAndFile(record, { request }) : closing.attempt(request));
    } catch (error) {
      if (error.code !== 'thread_changed') throw error;
      return setIsHeld(true);
    }
    if (record) {
      filing.saveDraft('');
      toast(t('consultations.filed'));
    }
    onClose();
  }

  return (
    <Sheet
      title={t('consultations.closeTitle')}
      onClose={onClose}
      footer={
        <>
          {isHeld && (
            <Banner tone="danger" icon="pause-circle" text={t('consultations.closeHeld')} />
          )}
          {isHeld &&
            unseen
              .slice(-2)
              .map(message => (
                <QuotedMessage key={message.id} message={message} numberOfLines={4} />
              ))}
          <FormActions
            form={filing.form}
            label={t(isHeld ? 'consultations.closeAnyway' : closeLabel)}
            isBusy={closing.isPending}
            onPress={isFiling ? filing.form.submitWith(close) : () => close().catch(toastError)}
          />
        </>
      }
    >
      {messages.some(({ isUnsent }) => isUnsent) && (
        <Banner tone="danger" icon="alert-circle-outline" text={t('consultations.stillUnsent')} />
      )}
      {hasDraft && (
        <Banner tone="danger" icon="pencil-outline" text={t('consultations.stillDraft')} />
      )}
      {consultation.concerns !== null && <OpenConcerns choice={choice} />}
      {claimedBy && claimedBy !== me.id && (
        <Banner
          icon="account-alert-outline"
          text={t('consultations.claimedBy', { name: claimedByName })}
        />
      )}
      {state === 'open' && <Banner icon="clock-outline" text={t('consultations.stillWaiting')} />}
      {needsDoctor && <Banner icon="doctor" text={t('consultations.stillNeedsDoctor')} />}
      <Text color="muted">{t('consultations.closeHint')}</Text>
      <SwitchRow label={t('consultations.fileOnClose')} value={isFiling} onChange={setIsFiling} />
      {isFiling && <FilingFields filing={filing} messages={episode} />}
    </Sheet>
  );
}
