import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack } from '../common';

/** Says that a kept form came back with earlier input. `kept` is from useKeptForm. */
export function RestoredBanner({ kept: { isRestored, startOver } }) {
  const { t } = useTranslation();
  if (!isRestored) return null;
  return (
    <Stack gap="xxs">
      <Banner icon="history" text={t('followUps.restored')} />
      <Button mode="text" label={t('followUps.startOver')} onPress={startOver} />
    </Stack>
  );
}
