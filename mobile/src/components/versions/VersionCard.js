import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../i18n/format';
import { Card, Fact, Stack, Text } from '../common';
import { Changes } from '../offline/Changes';
import { OvertakenBanner } from './OvertakenBanner';

const GROUP_CHANGES = ['renamed', 'merged', 'deleted'];

function GroupChange({ kind, changes: { type, oldName, newName } }) {
  const { t, i18n } = useTranslation();
  return (
    <>
      <Fact label={t(`versions.groups.${type}`)} value={oldName[i18n.language]} />
      {newName && <Fact label={t(`versions.groups.${kind}`)} value={newName[i18n.language]} />}
    </>
  );
}

/** The first version in full, and after that what each edit set or what became of a group. */
export function VersionCard({ version }) {
  const { t } = useTranslation();
  const { kind, byName, at, changes, content, groupNames } = version;
  const isFirst = kind === 'created';
  return (
    <Card role="article">
      <Stack gap="xxs">
        <Text variant="strong">
          {byName ? t(`versions.kinds.${kind}`, { name: byName }) : t('versions.first')}
        </Text>
        <Text variant="detail" color="muted">
          {formatDayAndTime(at)}
        </Text>
      </Stack>
      {kind === 'overtaken' && <OvertakenBanner edit={version} />}
      {GROUP_CHANGES.includes(kind) ? (
        <GroupChange kind={kind} changes={changes} />
      ) : (
        <Changes
          changes={isFirst ? content : changes}
          groupNames={groupNames}
          hidesBlank={isFirst}
        />
      )}
    </Card>
  );
}
