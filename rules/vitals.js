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

/** Starting values, which the owner can edit. A `High` one counts itself; a `Low` one does not. */
export const DEFAULT_URGENT_LIMITS = {
  systolicHigh: 180,
  systolicLow: 90,
  diastolicHigh: 120,
  pulseHigh: 150,
  pulseLow: 40,
  spo2Low: 90,
};

export const isUrgentValue = (vital, value, limits) =>
  typeof value === 'number' && (value >= limits[`${vital}High`] || value < limits[`${vital}Low`]);

export const urgentVitalsIn = (values, limits) =>
  VITALS.filter(vital => isUrgentValue(vital, values[vital], limits));
