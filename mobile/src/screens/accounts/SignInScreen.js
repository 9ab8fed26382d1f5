import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../../components/accounts/CodeStep';
import { DemoAccounts } from '../../components/accounts/DemoAccounts';
import { EmailStep } from '../../components/accounts/EmailStep';
import { LanguageChoice } from '../../components/accounts/LanguageChoice';
import { ServerStep } from '../../components/accounts/ServerStep';
import { SessionNotice } from '../../components/accounts/SessionNotice';
import { Card, Icon, ListItem, Screen, ScrollPage, Stack } from '../../components/common';
import { useServerAddress } from '../../hooks/accounts/useSignIn';

export function SignInScreen() {
  const { t } = useTranslation();
  const [address, setAddress] = useServerAddress();
  const [step, setStep] = useState(address ? 'email' : 'server');
  const [email, setEmail] = useState('');
  const askEmail = () => setStep('email');

  const chooseServer = chosen => {
    setAddress(chosen);
    askEmail();
  };
  const askCode = sentTo => {
    setEmail(sentTo);
    setStep('code');
  };

  return (
    <Screen isTab title={t('common.appName')} subtitle={t('accounts.tagline')}>
      <ScrollPage>
        <LanguageChoice />
        <SessionNotice reason="expired" />
        {step === 'server' && (
          <ServerStep address={address} onSave={chooseServer} onCancel={askEmail} />
        )}
        {step === 'email' && (
          <Stack>
            <DemoAccounts />
            <EmailStep email={email} onSent={askCode} />
            <Card>
              <ListItem
                icon="server-network"
                title={t('accounts.server')}
                detail={address}
                right={<Icon name="pencil-outline" />}
                onPress={() => setStep('server')}
              />
            </Card>
          </Stack>
        )}
        {step === 'code' && (
          <CodeStep
            email={email}
            title={t('accounts.signIn')}
            backLabel={t('accounts.otherEmail')}
            onBack={askEmail}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
