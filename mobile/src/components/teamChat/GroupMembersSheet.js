import { useTranslation } from 'react-i18next';
import { useStudio } from '../../hooks/studios/useStudio';
import { QueryView, Sheet } from '../common';
import { MemberItem } from '../studios/MemberItem';

export function GroupMembersSheet({ conversation: { memberIds }, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('teamChat.members')} onClose={onClose}>
      <QueryView query={useStudio()} rows={memberIds.length}>
        {({ members }) =>
          members
            .filter(({ id }) => memberIds.includes(id))
            .map(member => <MemberItem key={member.id} member={member} />)
        }
      </QueryView>
    </Sheet>
  );
}
