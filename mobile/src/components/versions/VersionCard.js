import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../i18n/format';
import { Card, Stack, Text } from '../common';
import { Changes } from '../offline/Changes';
import { OvertakenBanner } from './OvertakenBanner';

/** The first version in full, and after that what each edit set. */
export function VersionCard({ version }) {
  const { t } = useTranslation();
  const { kind, byName, at, changes, content } = version;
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
      <Changes changes={isFirst ? content : changes} hidesBlank={isFirst} />
    </Card>
  );
}
