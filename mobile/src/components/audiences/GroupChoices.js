// The studio's tags or diagnoses, as chips of which several can be picked.
import difference from 'lodash/difference';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { isFibrillation } from 'rules/diagnosisTerms.js';
import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { useTags } from '../../hooks/tags/useTags';
import { Chip, ChipGroup, ChoiceChips, QueryView, Text } from '../common';
import { FieldFrame } from '../forms';
import { diagnosisOptions, tagOptions } from '../patients/groupOptions';

function GroupChoice({ label, query, toOptions, ids, onChange, children }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label}>
      {children}
      <QueryView query={query} rows={1}>
        {groups => {
          // One that was deleted while ticked stays in sight: dropping an exclusion would widen the audience.
          const options = [
            ...toOptions(groups),
            ...difference(ids, map(groups, 'id')).map(value => ({
              value,
              label: t('audiences.deletedGroup'),
            })),
          ];
          return options.length > 0 ? (
            <ChoiceChips
              picks="many"
              label={label}
              options={options}
              value={ids}
              onChange={onChange}
            />
          ) : (
            <Text variant="detail" color="muted">
              {t('audiences.nothingToPick')}
            </Text>
          );
        }}
      </QueryView>
    </FieldFrame>
  );
}

export function TagChoice({ label, ...choice }) {
  const { t } = useTranslation();
  return (
    <GroupChoice
      label={label ?? t('audiences.withTags')}
      query={useTags()}
      toOptions={tagOptions}
      {...choice}
    />
  );
}

export function DiagnosisChoice({ ids, onChange }) {
  const { t } = useTranslation();
  const query = useDiagnoses();
  const afIds = (query.data ?? [])
    .filter(({ conceptId }) => isFibrillation(conceptId))
    .map(({ id }) => id);
  const hasAllAf = difference(afIds, ids).length === 0;
  return (
    <GroupChoice
      label={t('audiences.withDiagnoses')}
      query={query}
      toOptions={list => diagnosisOptions(sortBy(list, ({ id }) => !afIds.includes(id)))}
      ids={ids}
      onChange={onChange}
    >
      {afIds.length > 0 && (
        <ChipGroup>
          <Chip
            role="checkbox"
            icon="checkbox-multiple-outline"
            label={t('audiences.allAf')}
            isSelected={hasAllAf}
            onPress={() => onChange(hasAllAf ? difference(ids, afIds) : union(ids, afIds))}
          />
        </ChipGroup>
      )}
    </GroupChoice>
  );
}
