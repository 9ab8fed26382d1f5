// A phone that is left alone turns its screen off, which sends the app to the background.
export function watchIdleness() {}
