// Reads a type from React Native's own Flow source, in the form that propTypes.js describes.
import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'hermes-parser';
import memoize from 'lodash/memoize.js';

const PLAIN = {
  StringTypeAnnotation: ['string'],
  NumberTypeAnnotation: ['number'],
  BooleanTypeAnnotation: ['boolean'],
  FunctionTypeAnnotation: ['function'],
  NullLiteralTypeAnnotation: [],
  VoidTypeAnnotation: [],
};
const ANY = ['any'];

const statementsOf = memoize(file =>
  parse(fs.readFileSync(file, 'utf8'), { flow: 'all' }).body.map(node => node.declaration ?? node),
);

function fieldsOf(file, { properties }) {
  return Object.assign(
    {},
    ...properties.map(({ argument, key, value }) =>
      argument
        ? typeOf(file, argument)[0]?.fields
        : { [key.name ?? key.value]: typeOf(file, value) },
    ),
  );
}

function genericType(file, { id: { name }, typeParameters }) {
  const inner = () => typeOf(file, typeParameters.params[0]);
  // Keeping what `Omit` drops only checks more.
  if (['Readonly', '$Exact', 'Partial', 'Omit'].includes(name)) return inner();
  if (['Array', 'ReadonlyArray'].includes(name)) return [{ items: inner() }];
  if (name === 'Stringish') return ['string'];
  // `React.Node` and the like have no plain name.
  return name && !typeParameters ? namedType(file, name) : ANY;
}

function typeOf(file, node) {
  if (node.type in PLAIN) return PLAIN[node.type];
  if (node.type.endsWith('LiteralTypeAnnotation')) return [{ equals: node.value }];
  switch (node.type) {
    case 'NullableTypeAnnotation':
      return typeOf(file, node.typeAnnotation);
    case 'UnionTypeAnnotation':
      return node.types.flatMap(option => typeOf(file, option));
    case 'ObjectTypeAnnotation':
      return [{ fields: fieldsOf(file, node) }];
    case 'GenericTypeAnnotation':
      return genericType(file, node);
    case 'IndexedAccessType':
      return typeOf(file, node.objectType)[0]?.fields?.[node.indexType.value] ?? ANY;
    default:
      return ANY;
  }
}

/** The type that `file` declares or imports under this name. */
export function namedType(file, name) {
  for (const node of statementsOf(file)) {
    if (node.id?.name === name) return node.right ? typeOf(file, node.right) : ['object'];
    const taken = node.source && node.specifiers?.find(({ local }) => local.name === name);
    if (!taken) continue;
    // A default export is a class, such as an animated value's.
    if (taken.type === 'ImportDefaultSpecifier') return ['object'];
    const base = path.resolve(path.dirname(file), node.source.value);
    const source = [`${base}.js.flow`, `${base}.js`].find(fs.existsSync);
    return source ? namedType(source, (taken.imported ?? taken.local).name) : ANY;
  }
  return ANY;
}
