// A page runs only while its browser lets it.
export const hasForegroundService = false;

export const isBatteryOptimised = async () => false;

export function openBatterySettings() {}
