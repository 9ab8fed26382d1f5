import { useTranslation } from 'react-i18next';
import { conversationSchema } from 'rules/schemas/teamChat.js';
import {
  Card,
  EmptyState,
  LinkButton,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollPage,
} from '../../components/common';
import { FormActions, TextField } from '../../components/forms';
import { ColleaguesField } from '../../components/teamChat/ColleaguesField';
import { useMe } from '../../hooks/accounts/useAccount';
import { useCreate } from '../../hooks/common/useCreate';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useStudio } from '../../hooks/studios/useStudio';
import { useStartConversation } from '../../hooks/teamChat/useConversations';

function NewChatForm({ colleagues, onStarted }) {
  const { t } = useTranslation();
  const form = useSchemaForm(conversationSchema, { memberIds: [], title: '' });
  const isGroup = form.watch('memberIds').length > 1;
  const leave = useLeaveGuard(Boolean(form.watch('title')));
  const startChat = useCreate(useStartConversation().attempt);
  const start = form.submitWith(({ title, ...values }) =>
    startChat({ ...values, title: isGroup ? title : null }).then(started =>
      leave(() => onStarted(started)),
    ),
  );
  return (
    <>
      <ScrollPage>
        <Card gap="md">
          <ColleaguesField
            form={form}
            name="memberIds"
            label={t('teamChat.colleagues')}
            hint={t('teamChat.pickHint')}
            colleagues={colleagues}
          />
          {isGroup && (
            <TextField form={form} name="title" label={t('teamChat.groupName')} isOptional />
          )}
        </Card>
      </ScrollPage>
      <ScreenFooter>
        <FormActions form={form} hasLongForm label={t('teamChat.start')} onPress={start} />
      </ScreenFooter>
    </>
  );
}

export function NewChatScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen title={t('teamChat.new')}>
      <QueryView query={useStudio()}>
        {({ members }) =>
          members.length > 1 ? (
            <NewChatForm
              colleagues={members.filter(({ id }) => id !== me.id)}
              onStarted={({ id }) => navigation.replace('ChatRoom', { conversationId: id })}
            />
          ) : (
            <EmptyState icon="account-plus-outline" title={t('teamChat.alone')}>
              <LinkButton label={t('settings.invite')} to="Members" />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
