// Limits and flags of blood pressure and blood oxygen readings.

export const VITAL_LIMITS = {
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  pulse: { min: 30, max: 220 },
  spo2: { min: 70, max: 100 },
};

export const VITALS = Object.keys(VITAL_LIMITS);

export const VITAL_UNITS = { systolic: 'mmHg', diastolic: 'mmHg', pulse: '/min', spo2: '%' };

export const THRESHOLDS = { systolicHigh: 140, systolicLow: 90, diastolicHigh: 90, spo2Low: 94 };

export const isFlagged = ({ kind, systolic, diastolic, spo2 }) =>
  kind === 'spo2'
    ? spo2 < THRESHOLDS.spo2Low
    : systolic >= THRESHOLDS.systolicHigh ||
      systolic < THRESHOLDS.systolicLow ||
      diastolic >= THRESHOLDS.diastolicHigh;
