import { DEFAULT_URGENT_LIMITS, urgentVitalsIn } from 'rules/vitals.js';
import { useInboxSettings } from '../consultations/useInboxSettings';

/** A reading's `flagged` ignores its pulse, which these limits do not. */
export const useUrgentVitals = reading =>
  urgentVitalsIn(reading, useInboxSettings().data?.urgentLimits ?? DEFAULT_URGENT_LIMITS);
