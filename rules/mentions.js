// @mentions of colleagues in a staff note.

const fold = text => text.normalize('NFKC').toLowerCase();
const isLatin = character => /[a-z]/.test(character ?? '');

const startsWithName = (text, name) =>
  text.startsWith(name) && !(isLatin(name.at(-1)) && isLatin(text[name.length]));

/** The members that a note names. After each @ the longest name wins: "@Li Na" is not Li. */
export function mentionedIn(text, members) {
  const named = fold(text)
    .split('@')
    .slice(1)
    .map(rest =>
      members
        .map(({ displayName }) => fold(displayName))
        .filter(name => startsWithName(rest, name))
        .reduce((longest, name) => (name.length > longest.length ? name : longest), ''),
    );
  return members.filter(({ displayName }) => displayName && named.includes(fold(displayName)));
}

const BEING_TYPED = /[@＠]([^@＠\n]*)$/;

/** The members whose name could finish the mention at the end of the text. */
export function mentionCandidates(text, members) {
  const typed = BEING_TYPED.exec(text)?.[1];
  if (typed === undefined) return [];
  return members.filter(({ displayName }) => fold(displayName).includes(fold(typed)));
}

export const completeMention = (text, { displayName }) =>
  text.replace(BEING_TYPED, () => `@${displayName} `);
