import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useMe } from '../../hooks/accounts/useAccount';
import { useRequestCode } from '../../hooks/accounts/useSignIn';
import { useIsAppActive } from '../../hooks/common/useIsInFront';
import { useOwnerCheck } from '../../hooks/lock/useAppLock';
import { errorMessage } from '../../i18n/errors';
import { takeBackButton } from '../../services/device/backButton';
import { CodeStep } from '../accounts/CodeStep';
import { Banner, Button, Card, CoverPage, Text } from '../common';
import { SwitchUserButton } from './SwitchUserButton';

/** Keeps the keyboard and Android's back button from acting on the screen underneath. */
function useBlockUnderlyingScreen() {
  useEffect(() => {
    Keyboard.dismiss();
    return takeBackButton(BackHandler.exitApp);
  }, []);
}

/** Prompts automatically only once, since the prompt itself makes the app inactive and active. */
function useDevicePrompt(onPassed) {
  const checkOwner = useOwnerCheck();
  const isActive = useIsAppActive();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const hasAsked = useRef(false);

  async function ask() {
    hasAsked.current = true;
    const outcome = await checkOwner();
    setIsUnavailable(outcome === 'unavailable');
    if (outcome === 'passed') onPassed();
  }
  const askOnce = useEffectEvent(() => hasAsked.current || ask());
  useEffect(() => {
    if (isActive) askOnce();
  }, [isActive]);

  return { ask, isUnavailable };
}

export function UnlockPage({ onPassed }) {
  const { t } = useTranslation();
  const { email } = useMe();
  const { ask, isUnavailable } = useDevicePrompt(onPassed);
  const request = useRequestCode();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [error, setError] = useState(null);
  useBlockUnderlyingScreen();

  function sendCode() {
    setError(null);
    return request.attempt({ email }).then(() => setIsCodeSent(true), setError);
  }

  return (
    <CoverPage icon="lock" title={t('lock.locked')}>
      {isCodeSent ? (
        <CodeStep
          email={email}
          title={t('lock.unlock')}
          onVerified={onPassed}
          backLabel={t('common.back')}
          onBack={() => setIsCodeSent(false)}
        />
      ) : (
        <Card gap="smd">
          {isUnavailable && <Text color="muted">{t('lock.unavailable')}</Text>}
          <Button
            mode={isUnavailable ? 'text' : 'filled'}
            icon="fingerprint"
            label={t(isUnavailable ? 'common.retry' : 'lock.unlock')}
            onPress={ask}
          />
          {error && <Banner tone="danger" text={errorMessage(error)} />}
          <Button
            mode={isUnavailable ? 'filled' : 'text'}
            label={t('lock.useCode')}
            isBusy={request.isPending}
            onPress={sendCode}
          />
          <SwitchUserButton />
        </Card>
      )}
    </CoverPage>
  );
}
