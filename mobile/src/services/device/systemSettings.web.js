// A page cannot open the browser's settings.
export const canOpenSystemSettings = false;

export function openSystemSettings() {}
