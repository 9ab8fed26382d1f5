// The worklist's counts, each of which opens its list.
import { useTranslation } from 'react-i18next';
import { WORKLISTS } from 'rules/schemas/assignments.js';
import { useWorklistCounts } from '../../../hooks/followUps/useWorklist';
import { CountTabs, Inset } from '../../common';

const URGENT = ['review', 'overdue'];

export function WorklistTabs({ value, onChange }) {
  const { t } = useTranslation();
  const counts = useWorklistCounts().data;
  // Only studios that use plans ever have patients waiting for a date.
  const lists = WORKLISTS.filter(
    list => list !== 'needsDate' || list === value || counts?.[list] > 0,
  );
  return (
    <Inset>
      <CountTabs
        label={t('followUps.worklist.lists')}
        value={value}
        onChange={onChange}
        options={lists.map(list => ({
          value: list,
          label: t(`followUps.worklist.${list}.title`),
          count: counts?.[list],
          isAlarming: URGENT.includes(list),
        }))}
      />
    </Inset>
  );
}
