import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { describePatient } from '../../i18n/format';
import { ConversationRow } from '../chat/ConversationRow';
import { ThreadPills } from './ThreadPills';

const ConsultationRow = memo(function Row({ consultation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, patient, lastMessage, lastMessageAt, unreadCount } = consultation;
  const text = lastMessage.text || t('images.picture');
  return (
    <ConversationRow
      name={patient.name}
      detail={describePatient(patient)}
      at={lastMessageAt}
      unreadCount={unreadCount}
      preview={
        lastMessage.senderName
          ? t('consultations.preview', { name: lastMessage.senderName, text })
          : text
      }
      onPress={() => navigation.navigate('Thread', { threadId: id })}
    >
      <ThreadPills consultation={consultation} />
    </ConversationRow>
  );
});

export const renderConsultation = consultation => <ConsultationRow consultation={consultation} />;
