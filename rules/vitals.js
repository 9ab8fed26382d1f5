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

/** What each kind of reading must have. Either may also have a pulse. */
export const VITALS_OF = { bp: ['systolic', 'diastolic'], spo2: ['spo2'] };

export const CROSSES_THRESHOLD = {
  systolic: value => value >= THRESHOLDS.systolicHigh || value < THRESHOLDS.systolicLow,
  diastolic: value => value >= THRESHOLDS.diastolicHigh,
  spo2: value => value < THRESHOLDS.spo2Low,
};

export const isFlagged = reading =>
  VITALS_OF[reading.kind].some(vital => CROSSES_THRESHOLD[vital](reading[vital]));
