// What the owner can do about one member.
import { useTranslation } from 'react-i18next';
import { useHandOver, useRemoveMember } from '../../hooks/studios/useStudio';
import { confirm, toastError } from '../../services/feedback';
import { Button, Fact, Sheet } from '../common';

export function MemberSheet({ member: { id, displayName: name, email }, onClose }) {
  const { t } = useTranslation();

  const buttonFor = (path, { attempt, isPending }) => ({
    mode: 'outlined',
    label: t(`${path}.label`),
    isBusy: isPending,
    async onPress() {
      const question = {
        title: t(`${path}.title`, { name }),
        message: t(`${path}.hint`),
        confirmLabel: t(`${path}.confirm`),
        isDangerous: true,
      };
      if (await confirm(question)) attempt(id).then(onClose, toastError);
    },
  });

  return (
    <Sheet title={name} onClose={onClose}>
      <Fact label={t('accounts.email')} value={email} />
      <Button icon="crown-outline" {...buttonFor('settings.handOver', useHandOver())} />
      <Button
        icon="account-remove-outline"
        isDangerous
        {...buttonFor('settings.removal', useRemoveMember())}
      />
    </Sheet>
  );
}
