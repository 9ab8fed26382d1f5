// The studio's follow-ups that wait for someone, by what they wait for.
import { usePreventRemove } from '@react-navigation/native';
import map from 'lodash/map';
import xor from 'lodash/xor';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SELECTION_LIMIT, WORKLISTS } from 'rules/schemas/assignments.js';
import { Button, EmptyState, LinkButton, PagedList, Row, Screen } from '../../components/common';
import { ConcernRow } from '../../components/concerns/ConcernRow';
import { ResolveSheet } from '../../components/concerns/ResolveSheet';
import { SelectionBar } from '../../components/followUps/worklist/SelectionBar';
import { StartDateSheet } from '../../components/followUps/worklist/StartDateSheet';
import { WorklistRow } from '../../components/followUps/worklist/WorklistRow';
import { WorklistTabs } from '../../components/followUps/worklist/WorklistTabs';
import { useWorklist } from '../../hooks/followUps/useWorklist';
import { toast } from '../../services/feedback';

// No bulk actions on what is urgent, or on start dates: each has to be read or entered by itself.
const isSelectable = (list, row) =>
  list === 'review' ? row.level === 'review' : list !== 'needsDate';

const LIST_ICONS = {
  review: 'flag-outline',
  overdue: 'alert-circle-outline',
  dueSoon: 'calendar-clock-outline',
  unscheduled: 'calendar-blank-outline',
  needsDate: 'calendar-question',
};

function MainButtons() {
  const { t } = useTranslation();
  return (
    <Row wraps>
      <LinkButton grows mode="outlined" label={t('followUps.templates.title')} to="Templates" />
      <LinkButton grows label={t('followUps.send')} to="SendFollowUp" />
    </Row>
  );
}

export function WorklistScreen({ navigation, route }) {
  const { t } = useTranslation();
  const list = WORKLISTS.includes(route.params?.list) ? route.params.list : 'review';
  const query = useWorklist(list);
  const [ticked, setTicked] = useState(null);
  const [datedRow, setDatedRow] = useState(null);
  const isSelecting = ticked !== null;
  const [resolving, setResolving] = useState(null);
  const isReview = list === 'review';
  const selectable = query.data?.filter(row => isSelectable(list, row)) ?? [];
  const shownIds = map(selectable, 'id');
  // A row that a colleague has dealt with, or that has become urgent, leaves the selection.
  const selected = ticked && shownIds.filter(id => ticked.includes(id));
  const stopSelecting = () => setTicked(null);
  usePreventRemove(isSelecting, stopSelecting);

  const pressRow = useCallback(
    row => {
      if (isSelecting) setTicked(ids => xor(ids, [row.id]));
      else if (list === 'needsDate') setDatedRow(row);
      else if (list === 'unscheduled') {
        navigation.navigate('PatientFile', { patientId: row.id, section: 'followUps' });
      } else navigation.navigate('FollowUp', { assignmentId: row.id });
    },
    [isSelecting, list, navigation],
  );

  function tickForReview(row) {
    if (isSelectable(list, row)) setTicked(ids => xor(ids, [row.id]));
    else toast(t('concerns.oneByOne'));
  }

  const renderRow = row =>
    isReview ? (
      <ConcernRow
        patient={row.patient}
        groups={row.concerns}
        isSelected={selected?.includes(row.id)}
        onSelect={isSelecting ? () => tickForReview(row) : undefined}
      />
    ) : (
      <WorklistRow list={list} row={row} isSelected={ticked?.includes(row.id)} onPress={pressRow} />
    );

  const resolveSelected = () =>
    setResolving(
      selectable
        .filter(({ id }) => ticked.includes(id))
        .map(({ patient, concerns }) => ({ patient, groups: concerns })),
    );

  function footer() {
    if (!selected) return <MainButtons />;
    if (!isReview) return <SelectionBar list={list} ids={selected} onDone={stopSelecting} />;
    return (
      <Button
        label={t('concerns.resolve')}
        disabled={selected.length === 0}
        onPress={resolveSelected}
      />
    );
  }

  function showList(picked) {
    stopSelecting();
    navigation.setParams({ list: picked });
  }

  const selectingActions = [
    {
      label: t('followUps.worklist.selectAll'),
      icon: 'checkbox-multiple-marked-outline',
      onPress: () => setTicked(shownIds.slice(0, SELECTION_LIMIT)),
    },
    { label: t('common.cancel'), icon: 'close', onPress: stopSelecting },
  ];
  const select = shownIds.length > 0 && {
    label: t('followUps.worklist.select'),
    icon: 'format-list-checks',
    onPress: () => setTicked([]),
  };

  return (
    <Screen
      title={
        selected
          ? t('followUps.worklist.selected', { count: selected.length })
          : t('followUps.title')
      }
      actions={selected ? selectingActions : [select]}
      footer={footer()}
    >
      <PagedList
        query={query}
        header={<WorklistTabs value={list} onChange={showList} />}
        isFlush={isReview}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon={LIST_ICONS[list]}
            title={t(`followUps.worklist.${list}.empty`)}
            hint={t(`followUps.worklist.${list}.hint`)}
          />
        }
      />
      {resolving && (
        <ResolveSheet
          rows={resolving}
          onResolved={stopSelecting}
          onClose={() => setResolving(null)}
        />
      )}
      {datedRow && <StartDateSheet row={datedRow} onClose={() => setDatedRow(null)} />}
    </Screen>
  );
}
