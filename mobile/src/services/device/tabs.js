// A phone runs one copy of the app, so there are no other tabs to synchronise.
export function postToOtherTabs() {}

export function onOtherTabMessage() {}

export function restartOnStoredChange() {}
