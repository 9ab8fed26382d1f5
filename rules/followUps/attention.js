function meetsRule({ answers, below, above }, answer) {
  if (typeof answer !== 'number') return [answer].flat().some(picked => answers.includes(picked));
  return answer < (below ?? -Infinity) || answer > (above ?? Infinity);
}

/**
 * How the clinic asked to be told of this answer: `urgent`, `review` or null. `below` and `above`
 * exclude their value. `urgentBelow` and `urgentFrom` mark what is urgent whatever the rule's level.
 */
export function attentionLevel({ attention }, answer) {
  if (!attention || answer == null) return null;
  const { level = 'review', urgentBelow, urgentFrom } = attention;
  const isExtreme =
    typeof answer === 'number' &&
    (answer < (urgentBelow ?? -Infinity) || answer >= (urgentFrom ?? Infinity));
  if (isExtreme) return 'urgent';
  return meetsRule(attention, answer) ? level : null;
}
