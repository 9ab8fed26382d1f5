import map from 'lodash/map';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsCovered, useIsInFront } from '../common/useIsInFront';
import { geometryOf } from './listGeometry';
import { createSightings, showsAllOf, showsPartOf } from './sightings';

const LOOK_EVERY_MS = 250;

/**
 * Tells `reading` what the list shows while the user can see it. `unreadSide` is where the first
 * unseen message lies, if out of view. While that is above, a button hides the top `coveredHeight`.
 */
export function useOnScreen(list, reading, coveredHeight) {
  const [sightings] = useState(createSightings);
  const [side, setSide] = useState(null);
  const isCovered = useIsCovered();
  const canSee = useIsInFront() && !isCovered;
  const { firstUnseenSeq, isUnread } = reading;
  const unreadSide = firstUnseenSeq ? side : null;

  function measure() {
    const geometry = canSee && geometryOf(list.current);
    if (!geometry) return null;
    const { top, bottom, rows } = geometry;
    const clear = { top: unreadSide === 'above' ? top + coveredHeight : top, bottom };
    return { ...geometry, clear, unreadRows: rows.filter(row => isUnread(row.message)) };
  }

  function noteView() {
    const now = measure();
    if (!now) return;
    reading.noteView({
      lastSeq: now.rows.findLast(row => showsPartOf(now, row))?.seq ?? 0,
      wholeSeqs: map(
        now.unreadRows.filter(row => showsAllOf(now.clear, row)),
        'seq',
      ),
    });
  }

  const look = useEffectEvent(() => {
    const now = measure();
    if (!now) return;
    reading.noteSeen(map(sightings.look(now.clear, now.unreadRows), 'seq'));
    const first = now.rows.find(({ seq }) => seq === firstUnseenSeq);
    if (first) setSide(sightings.sideOf(now, first));
    else setSide(firstUnseenSeq < now.rows[0]?.seq ? 'above' : 'below');
  });

  const noteReturn = useEffectEvent(noteView);
  const hasUnseen = Boolean(firstUnseenSeq);
  useEffect(() => {
    noteReturn();
    if (!canSee || !hasUnseen) return;
    const timer = setInterval(() => look(), LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      sightings.lookAway();
      setSide(null);
    };
  }, [canSee, hasUnseen, sightings]);

  return { unreadSide, noteView };
}
