import { useCallback, useEffect, useRef } from 'react';
import { declineQuestion, getFeedback, onFeedback } from '../services/feedback';

/**
 * Answers a question with no once another route is in front than when it was asked. One that a
 * screen asks as it arrives stays. Returns the container's `onStateChange`.
 */
export function useQuestionExpiry(container) {
  const asked = useRef({});
  const check = useCallback(() => {
    const { question } = getFeedback();
    const routeKey = question && container.current?.getCurrentRoute()?.key;
    if (question !== asked.current.question) asked.current = { question, routeKey };
    else if (routeKey !== asked.current.routeKey) declineQuestion();
  }, [container]);
  useEffect(() => onFeedback(check), [check]);
  return check;
}
