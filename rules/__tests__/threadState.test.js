import fc from 'fast-check';
import { inboxKey, threadChangesFor } from '../threadState.js';
import { forAll } from './support/properties.js';

const minute = count => new Date(Date.UTC(2030, 0, 1, 0, count)).toISOString();

test('an open thread has waited since its first unanswered message', () =>
  forAll(fc.array(fc.constantFrom('patientMessage', 'reply', 'close', 'note')), actions => {
    const thread = actions.reduce(
      (before, action, at) => ({ ...before, ...threadChangesFor(action, before, minute(at)) }),
      { state: 'closed', waitingSince: null },
    );
    const dealtWith = actions.findLastIndex(action => action === 'reply' || action === 'close');
    const unanswered = actions.indexOf('patientMessage', dealtWith + 1);
    expect(thread.state === 'open').toBe(unanswered >= 0);
    expect(thread.waitingSince).toBe(unanswered >= 0 ? minute(unanswered) : null);
  }));

test('the inbox runs from urgent threads and the longest wait to the oldest settled thread', () =>
  forAll(fc.nat(1e7), fc.integer({ min: 1, max: 1e7 }), (start, gap) => {
    const [earlier, later] = [minute(start), minute(start + gap)];
    const keys = [
      { state: 'open', isUrgent: true, waitingSince: later },
      { state: 'open', waitingSince: earlier },
      { state: 'open', waitingSince: later },
      { state: 'answered', needsDoctor: true, lastMessageAt: earlier },
      { state: 'closed', lastMessageAt: later },
      { state: 'answered', lastMessageAt: earlier },
    ].map(inboxKey);
    expect([...keys].sort()).toEqual(keys);
  }));
