// A phone runs one copy of the app, so there are no other tabs to keep in step with.
export function tellOtherTabs() {}

export function hearOtherTabs() {}

export function restartOnStoredChange() {}
