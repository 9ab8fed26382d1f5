import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { useTeam } from '../../hooks/studios/useTeam';
import { identifyMember } from '../../i18n/format';
import { Checkbox } from '../common';
import { FieldFrame } from '../forms';
import { MemberItem } from '../studios/MemberItem';

export function ColleaguesField({ form, name, label, hint, colleagues }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const team = useTeam();
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      {colleagues.map(member => {
        const isPicked = field.value.includes(member.id);
        return (
          <MemberItem
            key={member.id}
            member={member}
            title={identifyMember(member, team)}
            role="checkbox"
            aria-checked={isPicked}
            right={<Checkbox isChecked={isPicked} />}
            onPress={() => field.onChange(xor(field.value, [member.id]))}
          />
        );
      })}
    </FieldFrame>
  );
}
