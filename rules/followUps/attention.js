/** Whether the clinic asked to be told of this answer. `below` and `above` exclude their value. */
export function meetsAttentionRule({ attention }, answer) {
  if (!attention || answer == null) return false;
  const { answers, below, above } = attention;
  if (typeof answer === 'number') {
    return answer < (below ?? -Infinity) || answer > (above ?? Infinity);
  }
  return [answer].flat().some(picked => answers.includes(picked));
}
