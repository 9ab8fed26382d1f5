// Only a browser needs these: see page.web.js.
export function registerServiceWorker() {}

export function askBeforeClosing() {}
