// The Follow-ups section of a patient's file: what is coming, the answers over time, what is past.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useAssignments, useTrends } from '../../hooks/followUps/useAssignments';
import { Button, EmptyState, PagedList, QueryPlaceholder, Text } from '../common';
import { AssignmentCard } from './AssignmentCard';
import { FormTrends } from './FormTrends';

function SectionItem({ heading, assignment, form, unloaded, more }) {
  const { t } = useTranslation();
  if (assignment) return <AssignmentCard assignment={assignment} />;
  if (form) return <FormTrends key={form.templateId} form={form} />;
  if (unloaded) return <QueryPlaceholder query={unloaded} rows={1} />;
  if (more) return <Button mode="text" label={t('followUps.file.more')} onPress={more} />;
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {t(`followUps.file.${heading}`)}
    </Text>
  );
}

const renderPart = part => <SectionItem {...part} />;

const asParts = assignments => assignments.map(assignment => ({ id: assignment.id, assignment }));

const asFormParts = ({ forms }) =>
  forms
    .filter(({ changes, trends }) => changes || trends.length > 0)
    .map(form => ({ id: form.templateId, form }));

function partsUnder(heading, query, toParts) {
  const parts = query.data ? toParts(query.data) : [{ id: `${heading} unloaded`, unloaded: query }];
  return parts.length > 0 ? [{ id: heading, heading }, ...parts] : [];
}

export function FollowUpsSection({ patient: { id: patientId }, header }) {
  const { t } = useTranslation();
  const upcoming = useAssignments({ patientId, state: 'pending' });
  const trends = useTrends(patientId);
  const past = useAssignments({ patientId, past: true });
  const refetch = () => Promise.all([upcoming, trends, past].map(query => query.refetch()));
  return (
    <PagedList
      query={{ ...past, refetch }}
      items={[
        ...partsUnder('upcoming', upcoming, asParts),
        ...(upcoming.hasNextPage ? [{ id: 'more', more: upcoming.fetchNextPage }] : []),
        ...partsUnder('trends', trends, asFormParts),
        ...partsUnder('past', past, asParts),
      ]}
      header={header}
      renderItem={renderPart}
      empty={
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t('followUps.empty')}
          hint={t('followUps.emptyHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });
