// One row of the file, as it was understood: new, already there or refused.
import { useTranslation } from 'react-i18next';
import { useStudio } from '../../hooks/studios/useStudio';
import { formatDate, joinDetails } from '../../i18n/format';
import { Card, Fill, InviteCode, Row, Stack, Text } from '../common';

function RowCard({ row, name, children }) {
  const { t } = useTranslation();
  return (
    <Card gap="xs">
      <Row>
        <Fill>
          <Text variant="strong" color={name ? 'text' : 'muted'}>
            {name || t('imports.noName')}
          </Text>
        </Fill>
        <Text variant="detail" color="muted">
          {t('imports.row', { row })}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

function Identity({ sex, birthDate, phone }) {
  const { t } = useTranslation();
  return (
    <Text variant="detail" color="muted">
      {joinDetails(t(`patients.sexes.${sex}`), formatDate(birthDate), phone)}
    </Text>
  );
}

export function NewRow({ item }) {
  const { t } = useTranslation();
  const studio = useStudio().data?.name;
  const { diagnoses, tags, chadsVasc, phonesLeftOut, inviteCode: code } = item;
  const details = joinDetails(
    ...diagnoses,
    ...tags,
    chadsVasc !== null && `${t('imports.fields.chadsVasc')} ${chadsVasc}`,
  );
  return (
    <RowCard {...item}>
      <Identity {...item} />
      {Boolean(details) && <Text variant="detail">{details}</Text>}
      {phonesLeftOut.length > 0 && (
        <Text variant="detail" color="caution">
          {t('imports.phonesLeftOut', { phones: phonesLeftOut.join(', ') })}
        </Text>
      )}
      {code && <InviteCode code={code} message={t('patients.inviteMessage', { studio, code })} />}
    </RowCard>
  );
}

export function DuplicateRow({ item }) {
  const { t } = useTranslation();
  const { reason, sameAsRow, isArchived } = item;
  const where = sameAsRow ? 'file' : isArchived ? 'archive' : 'studio';
  return (
    <RowCard {...item}>
      <Identity {...item} />
      <Text variant="detail" color="caution">
        {t(`imports.sameAs.${where}`, { what: t(`imports.reasons.${reason}`), row: sameAsRow })}
      </Text>
    </RowCard>
  );
}

export function RefusedRow({ item }) {
  const { t } = useTranslation();
  return (
    <RowCard {...item}>
      {item.problems.map(({ field, value, message }) => (
        <Stack key={String(field)} gap="xxs">
          {field && <Text variant="label">{joinDetails(t(`imports.fields.${field}`), value)}</Text>}
          <Text variant="detail" color="danger">
            {message}
          </Text>
        </Stack>
      ))}
    </RowCard>
  );
}
