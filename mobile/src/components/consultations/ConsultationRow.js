import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describePatient } from '../../i18n/format';
import { selectHasThreadDraft } from '../../store/drafts';
import { ConversationRow } from '../chat/ConversationRow';
import { OutboxPill, useOutboxState } from '../chat/OutboxPill';
import { Pill } from '../common';
import { ConcernFrame } from '../concerns/ConcernFrame';
import { ThreadPills } from './ThreadPills';

function previewOf(t, lastMessage) {
  if (!lastMessage) return t('consultations.noMessages');
  const { isWithdrawn, senderName: name } = lastMessage;
  const text = isWithdrawn ? t('consultations.withdrawn') : lastMessage.text || t('images.picture');
  return name ? t('consultations.preview', { name, text }) : text;
}

export const ConsultationRow = memo(function Row({ consultation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, patient, lastMessage, lastMessageAt, unreadCount, mentionSeq } = consultation;
  const outboxState = useOutboxState(id);
  const hasDraft = useSelector(state => selectHasThreadDraft(state, id));
  const open = () => navigation.navigate('Thread', { threadId: id });
  const row = (
    <ConversationRow
      name={patient.name}
      detail={describePatient(patient)}
      at={lastMessageAt}
      unreadCount={unreadCount}
      preview={previewOf(t, lastMessage)}
      onPress={open}
    >
      <ThreadPills consultation={consultation} />
      {mentionSeq > 0 && <Pill tone="primary" icon="at" label={t('consultations.mentionsYou')} />}
      {outboxState && <OutboxPill state={outboxState} />}
      {hasDraft && <Pill icon="pencil-outline" label={t('chat.draft')} />}
    </ConversationRow>
  );
  return consultation.concerns ? (
    <ConcernFrame consultation={consultation} onPress={open}>
      {row}
    </ConcernFrame>
  ) : (
    row
  );
});

export const renderConsultation = consultation => <ConsultationRow consultation={consultation} />;
