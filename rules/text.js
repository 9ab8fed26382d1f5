// Text as people type it.

export const countCodePoints = text => Array.from(text).length;

export const cutText = (text, length) => Array.from(text).slice(0, length).join('');

/** Folds full-width forms and drops every space, for codes and numbers. */
export const compact = text =>
  text.normalize('NFKC').replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '');

/** Two texts that a person would call the same get the same key. */
export const matchKey = text => compact(text).toLowerCase();

export const hasChinese = text => /[\u3400-\u9fff]/.test(text);

/** Fills {{name}} marks, the same marks that the app's translations use. */
export const fillIn = (text, values) => text.replace(/{{(\w+)}}/g, (_, name) => values[name]);
