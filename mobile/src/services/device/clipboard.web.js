export const copyText = async text => navigator.clipboard.writeText(text);
