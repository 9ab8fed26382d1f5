// The record that messages were filed into.

const asText = ({ senderName, text, imageUrl, internal, withdrawnAt }) =>
  [
    `${senderName}:`,
    internal && '[note]',
    withdrawnAt && '[withdrawn]',
    text,
    imageUrl && '[image]',
  ]
    .filter(Boolean)
    .join(' ');

/** The record's `origin`, and the `body` that repeats it as plain text. */
export const filedText = origin => ({
  origin,
  body: [origin.summary, ...origin.lines.map(asText)].filter(Boolean).join('\n'),
});
