import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { Banner, Fill, QueryView, Screen } from '../../components/common';
import { ThreadBar } from '../../components/consultations/ThreadBar';
import { ThreadEntry } from '../../components/consultations/ThreadEntry';
import { useMe } from '../../hooks/accounts/useAccount';
import { useConsultation, useThreadMessages } from '../../hooks/consultations/useThread';
import { describePatient } from '../../i18n/format';

function Thread({ consultation }) {
  const { t } = useTranslation();
  const { id, patient, claimedBy, claimedByName } = consultation;
  const { query, messages, send, retry, discard } = useThreadMessages(consultation);
  const renderMessage = useCallback(
    message => <ThreadEntry message={message} onRetry={retry} onDiscard={discard} />,
    [retry, discard],
  );
  const isColleagues = ![null, useMe().id].includes(claimedBy);
  return (
    <>
      <ThreadBar consultation={consultation} />
      <Fill>
        <MessageList query={query} messages={messages} renderMessage={renderMessage} />
      </Fill>
      <Composer
        draftKey={`thread:${id}`}
        label={t('consultations.replyTo', { name: patient.name })}
        onSend={text => send({ kind: 'message', text })}
      >
        {isColleagues && (
          <Banner
            icon="account-alert-outline"
            text={t('consultations.claimWarning', { name: claimedByName })}
          />
        )}
      </Composer>
    </>
  );
}

export function ThreadScreen({
  navigation,
  route: {
    params: { threadId },
  },
}) {
  const { t } = useTranslation();
  const query = useConsultation(threadId);
  const patient = query.data?.patient;
  const openFile = {
    label: t('consultations.openFile'),
    icon: 'folder-account-outline',
    onPress: () => navigation.navigate('PatientFile', { patientId: patient.id }),
  };
  return (
    <Screen
      title={patient?.name ?? t('consultations.title')}
      subtitle={patient && describePatient(patient)}
      actions={[patient && openFile]}
    >
      <QueryView query={query}>
        {consultation => <Thread key={threadId} consultation={consultation} />}
      </QueryView>
    </Screen>
  );
}
