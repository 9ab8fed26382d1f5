import { useTranslation } from 'react-i18next';
import { useTaking } from '../../hooks/concerns/useConcernActions';
import { Button } from '../common';

/** "I'm on it", or once these open concerns are taken, taking over or giving back. */
export function TakeButton({ concerns, ...button }) {
  const { t } = useTranslation();
  const { action, act, isPending } = useTaking(concerns);
  const isPressing = action === 'take' && concerns[0].level === 'urgent';
  return (
    <Button
      mode={isPressing ? 'filled' : 'outlined'}
      isDangerous={isPressing}
      label={t(`concerns.${action}`)}
      isBusy={isPending}
      onPress={act}
      {...button}
    />
  );
}
