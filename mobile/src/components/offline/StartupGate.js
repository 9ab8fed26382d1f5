// Shows the app once what the device has saved is read, and asks the user if some of it cannot be.
import { useTranslation } from 'react-i18next';
import { useStartup } from '../../hooks/offline/useStartup';
import { openSystemSettings } from '../../services/device/systemSettings';
import { confirm } from '../../services/feedback';
import { getKeystoreFailure } from '../../services/storage/secureStorage';
import { Banner, Button, Card, CoverPage, Text } from '../common';
import { FeedbackHost } from '../common/FeedbackHost';

function UnreadableStorage({ unreadable, isBusy, retry, discard }) {
  const { t } = useTranslation();
  const parts = unreadable.map(part => t(`offline.unreadable.parts.${part}`)).join('\n');

  async function askToDiscard() {
    const question = {
      title: t('offline.unreadable.discardTitle'),
      message: [parts, t('offline.unreadable.discardHint')].join('\n\n'),
      confirmLabel: t('common.discard'),
      isDangerous: true,
    };
    if (await confirm(question)) discard();
  }

  return (
    <FeedbackHost>
      <CoverPage icon="database-alert-outline" title={t('offline.unreadable.title')}>
        <Card gap="smd">
          <Banner tone="danger" icon="alert-circle-outline" text={parts} />
          <Text color="muted">{t('offline.unreadable.hint')}</Text>
          <Button icon="refresh" label={t('common.retry')} isBusy={isBusy} onPress={retry} />
          <Button
            mode="text"
            isDangerous
            label={t('offline.unreadable.discard')}
            onPress={askToDiscard}
          />
        </Card>
      </CoverPage>
    </FeedbackHost>
  );
}

// There is no way to go on: nothing new could be stored safely either.
function KeystoreFailure({ retry }) {
  const { t } = useTranslation();
  return (
    <CoverPage icon="shield-alert-outline" title={t('device.keystore.title')}>
      <Card gap="smd">
        <Banner tone="danger" icon="alert-circle-outline" text={t('device.keystore.problem')} />
        <Text color="muted">{t('device.keystore.hint')}</Text>
        <Button icon="refresh" label={t('common.retry')} onPress={retry} />
        <Text variant="detail" color="muted">
          {t('device.keystore.lastResort')}
        </Text>
        <Button mode="text" label={t('common.openSettings')} onPress={openSystemSettings} />
      </Card>
    </CoverPage>
  );
}

export function StartupGate({ children }) {
  const startup = useStartup();
  if (!startup.unreadable) return null;
  const keystoreFailure = getKeystoreFailure();
  if (keystoreFailure) return <KeystoreFailure {...keystoreFailure} />;
  return startup.unreadable.length > 0 ? <UnreadableStorage {...startup} /> : children;
}
