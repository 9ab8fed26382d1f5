import { t } from 'i18next';
import { errorMessage } from '../../i18n/errors';
import { Banner } from './Banner';
import { Button, IconButton } from './Button';
import { EmptyState } from './EmptyState';

export const describeFailure = error => ({
  icon: error.code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline',
  title: t('common.loadFailed'),
  hint: errorMessage(error),
});

/** Why there is nothing to show, and the way to try again. */
export function Failure({ isInline, onRetry, ...words }) {
  const retry = { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
  return isInline ? (
    <Banner icon={words.icon} text={words.title}>
      <IconButton {...retry} color="caution" />
    </Banner>
  ) : (
    <EmptyState {...words}>
      <Button {...retry} />
    </EmptyState>
  );
}
