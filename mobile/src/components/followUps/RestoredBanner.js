import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack } from '../common';

/** Says that the form was filled from a saved draft. */
export function RestoredBanner({ form: { isRestored, startOver } }) {
  const { t } = useTranslation();
  if (!isRestored) return null;
  return (
    <Stack gap="xxs">
      <Banner icon="history" text={t('followUps.restored')} />
      <Button mode="text" label={t('followUps.startOver')} onPress={startOver} />
    </Stack>
  );
}
