export const canShare = Boolean(navigator.share);

// The browser rejects when the user closes the share sheet, which is no failure.
export const shareText = text => navigator.share({ text }).catch(() => {});
