import { useTranslation } from 'react-i18next';
import { errorText } from 'rules/errors/index.js';
import { useMe } from '../../hooks/accounts/useAccount';
import { useUnsentWork } from '../../hooks/accounts/useUnsentWork';
import { useDeleteStudio, useLeaveStudio } from '../../hooks/studios/useStudio';
import { confirm, toast } from '../../services/feedback';
import { Button } from '../common';

/** A member leaves. An owner hands the studio over first or, if alone in it, deletes it. */
export function LeaveStudioButton({ studio: { name, ownerId, members } }) {
  const { t, i18n } = useTranslation();
  const isOwner = useMe().id === ownerId;
  const isDeleting = isOwner && members.length === 1;
  const [deleting, leaving] = [useDeleteStudio(), useLeaveStudio()];
  const { run, isPending } = isDeleting ? deleting : leaving;
  const path = isDeleting ? 'settings.deleting' : 'settings.leaving';
  const losses = useUnsentWork();

  async function askAndLeave() {
    if (isOwner && !isDeleting) return toast(errorText('owner_cannot_leave', {}, i18n.language));
    const lost = losses.length > 0 ? ['', ...losses, t('settings.unsentIsLost')] : [];
    const question = {
      title: t(`${path}.title`, { name }),
      message: [t(`${path}.hint`), ...lost].join('\n'),
      confirmLabel: t(`${path}.confirm`),
      isDangerous: true,
    };
    if (await confirm(question)) run();
  }

  return (
    <Button
      mode="text"
      isDangerous
      icon={isDeleting ? 'delete-outline' : 'exit-run'}
      label={t(`${path}.label`)}
      isBusy={isPending}
      onPress={askAndLeave}
    />
  );
}
