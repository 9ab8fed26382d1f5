import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/accounts/useAccount';
import { describePatient } from '../../i18n/format';
import { ChatBubble } from '../chat/ChatBubble';
import { Card, Pill, Row, Text } from '../common';

function PatientLinkCard({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!patient) {
    return (
      <Card>
        <Text color="muted">{t('patients.deleted')}</Text>
      </Card>
    );
  }
  return (
    <Card gap="xxs" onPress={() => navigation.navigate('PatientFile', { patientId: patient.id })}>
      <Text variant="strong">{patient.name}</Text>
      <Text variant="detail" color="muted">
        {describePatient(patient)}
      </Text>
      {patient.status === 'archived' && (
        <Row>
          <Pill icon="archive-outline" label={t('patients.archived')} />
        </Row>
      )}
      <Text variant="label" color="primary">
        {t('teamChat.openFile')}
      </Text>
    </Card>
  );
}

export const ChatEntry = memo(function Entry({ message, senderName, isGroup, ...actions }) {
  const isMine = message.senderId === useMe().id;
  return (
    <ChatBubble
      message={{ ...message, senderName }}
      look={isMine ? 'ours' : 'theirs'}
      showsSender={isGroup && !isMine}
      {...actions}
    >
      {message.hasPatientCard && <PatientLinkCard patient={message.patient} />}
    </ChatBubble>
  );
});
