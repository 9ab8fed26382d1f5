// Metro finds a missing file, but a name that 'react-native' no longer exports is just undefined.
import fs from 'node:fs';
import escapeRegExp from 'lodash/escapeRegExp.js';
import { REACT_NATIVE } from './linking.js';

const index = fs.readFileSync(`${REACT_NATIVE}/index.js`, 'utf8');
// Names that were removed are defined after this object, to throw.
const [exported] = /^module\.exports = \{.*?^\}/ms.exec(index);
const EXPORTS = [...exported.matchAll(/^ {2}(?:get )?(\w+)/gm)].map(([, name]) => name);

export const isExported = name => EXPORTS.includes(name);

/** What a module of Metro's graph takes from 'react-native'. Its code has no types left. */
export function namesTakenBy({ dependencies, output }) {
  const position = [...dependencies.values()].findIndex(({ data }) => data.name === 'react-native');
  if (position < 0) return [];
  const { code } = output[0].data;
  const required = escapeRegExp(`_$$_REQUIRE(_dependencyMap[${position}])`);
  const aliases = [...code.matchAll(new RegExp(`(\\w+) = (?:\\w+\\()?${required}\\)?[;,]`, 'g'))];
  const holders = [required, ...aliases.map(([, alias]) => `\\b${alias}`)];
  const uses = code.matchAll(new RegExp(`(?:${holders.join('|')})\\.(\\w+)`, 'g'));
  return [...new Set([...uses].map(([, name]) => name))];
}
