// What only a browser's page needs: a phone has the app installed, and cannot ask before closing.
export function keepAppOnDevice() {}

export function askBeforeClosing() {}
