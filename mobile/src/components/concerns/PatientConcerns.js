import { useState } from 'react';
import { groupsOf, usePatientConcerns } from '../../hooks/concerns/useConcerns';
import { Skeleton, Text } from '../common';
import { ConcernCard } from './ConcernCard';
import { ConcernsFailure, useHasFailed } from './ConcernsFailure';
import { ResolveSheet } from './ResolveSheet';

const without = (groups, id) =>
  groupsOf(groups.flatMap(({ concerns }) => concerns).filter(concern => concern.id !== id));

/** A patient's open concerns as cards, but for `exceptId`. `title` stands above any, and `empty` for none. */
export function PatientConcerns({ patient, exceptId, title, empty, onAllResolved }) {
  const query = usePatientConcerns(patient.id);
  const hasFailed = useHasFailed(query);
  const [resolving, setResolving] = useState(null);
  const groups = query.data && without(query.data, exceptId);
  const isLast = () => groups.every(({ ids }) => ids.every(id => resolving.ids.includes(id)));
  return (
    <>
      {hasFailed && <ConcernsFailure query={query} />}
      {!hasFailed && !groups && <Skeleton rows={1} />}
      {!hasFailed && groups?.length === 0 && empty}
      {title && groups?.length > 0 && (
        <Text variant="label" color="muted" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {groups?.map(group => (
        <ConcernCard key={group.ids[0]} group={group} onResolve={() => setResolving(group)} />
      ))}
      {resolving && (
        <ResolveSheet
          rows={[{ patient, groups: [resolving] }]}
          onResolved={isLast() ? onAllResolved : undefined}
          onClose={() => setResolving(null)}
        />
      )}
    </>
  );
}
