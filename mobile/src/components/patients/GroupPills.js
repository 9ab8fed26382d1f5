import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { useTags } from '../../hooks/tags/useTags';
import { Pill } from '../common';

export const pickByIds = (list = [], ids = []) => list.filter(({ id }) => ids.includes(id));

/** A patient's diagnoses and tags, for a wrapping row. */
export function GroupPills({ diagnosisIds, tagIds }) {
  const diagnoses = pickByIds(useDiagnoses().data, diagnosisIds);
  const tags = pickByIds(useTags().data, tagIds);
  return (
    <>
      {diagnoses.map(({ id, name }) => (
        <Pill key={id} tone="primary" label={name} />
      ))}
      {tags.map(({ id, name, color }) => (
        <Pill key={id} icon="tag" iconColor={color} label={name} />
      ))}
    </>
  );
}
