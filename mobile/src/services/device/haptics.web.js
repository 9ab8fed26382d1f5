export const haptics = {
  sent: () => navigator.vibrate?.(10),
  error: () => navigator.vibrate?.([30, 40, 30]),
};
