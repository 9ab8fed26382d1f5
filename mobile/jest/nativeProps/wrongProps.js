// A prop of the wrong type does no harm here or in a browser, but it can crash a phone.
import fs from 'node:fs';
import { inspect } from 'node:util';
import { StyleSheet } from 'react-native';

// As scripts/native/propTypes.js wrote them.
const TYPES = JSON.parse(fs.readFileSync(process.env.NATIVE_PROP_TYPES, 'utf8'));

const fits = (value, options) =>
  value == null || !options || options.some(option => fitsOption(value, option));

const misfitsIn = (object, fields) =>
  Object.keys(object).filter(name => !fits(object[name], fields[name]));

function fitsOption(value, option) {
  if (option === 'integer') return Number.isInteger(value);
  if (option === 'number') return typeof value === 'number' && !Number.isNaN(value);
  if (typeof option === 'string') return option === 'any' || typeof value === option;
  if (option.items) return Array.isArray(value) && value.every(item => fits(item, option.items));
  if (!option.fields) return value === option.equals;
  return typeof value === 'object' && misfitsIn(value, option.fields).length === 0;
}

// As `{count && <Badge />}` leaves a 0.
const isText = child => typeof child === 'number' || (typeof child === 'string' && child !== '');

/** Every native component is also a view. `null` is always allowed: it resets a prop. */
export function wrongProps(component, { style, children, ...props }) {
  const describe = (values, prefix) => name =>
    `${component}: ${prefix}${name} is ${inspect(values[name], { depth: 1 })}`;
  const types = TYPES[component] ?? {};
  const flatStyle = StyleSheet.flatten(style) || {};
  return [
    ...Object.keys(props)
      .filter(name => !fits(props[name], types[name] ?? TYPES.View[name]))
      .map(describe(props, '')),
    ...misfitsIn(flatStyle, TYPES.View.style[0].fields).map(describe(flatStyle, 'style.')),
    ...(component === 'View' ? [children].flat(Infinity).filter(isText) : []).map(
      text => `View: ${inspect(text)} is outside a Text`,
    ),
  ];
}
