import { mentionCandidates } from 'rules/mentions.js';
import { useMe } from '../../hooks/accounts/useAccount';
import { useStudio } from '../../hooks/studios/useStudio';
import { Chip, ChipGroup } from '../common';

/** The colleagues who fit the @name at the end of `text`. */
export function MentionChoices({ text, onPick }) {
  const me = useMe();
  const colleagues = useStudio().data?.members.filter(({ id }) => id !== me.id) ?? [];
  const candidates = mentionCandidates(text, colleagues);
  if (candidates.length === 0) return null;
  return (
    <ChipGroup scrolls>
      {candidates.map(member => (
        <Chip key={member.id} icon="at" label={member.displayName} onPress={() => onPick(member)} />
      ))}
    </ChipGroup>
  );
}
