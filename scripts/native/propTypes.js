// Writes each native component's prop types as JSON: node scripts/native/propTypes.js FILE
// A type is a list of options: 'any', 'integer', a `typeof`, {equals}, {items} or {fields}.
import fs from 'node:fs';
import path from 'node:path';
import codegen from '@react-native/codegen/lib/cli/combine/combine-js-to-schema.js';
import { namedType } from './flowTypes.js';
import { nativePackages, REACT_NATIVE } from './linking.js';

// These have no codegen spec.
const CORE_COMPONENTS = {
  View: 'Components/View/ViewPropTypes.js',
  Text: 'Text/TextProps.js',
  TextInput: 'Components/TextInput/TextInput.flow.js',
  Image: 'Image/ImageProps.js',
  ScrollView: 'Components/ScrollView/ScrollView.js',
  Modal: 'Modal/Modal.js',
  ActivityIndicator: 'Components/ActivityIndicator/ActivityIndicator.js',
};

const coreType = (file, name) => namedType(path.join(REACT_NATIVE, 'Libraries', file), name);
const style = coreType('StyleSheet/StyleSheetTypes.js', '____DangerouslyImpreciseStyle_Internal');
const corePropsOf = name => ({
  ...coreType(CORE_COMPONENTS[name], `${name}Props`)[0].fields,
  style,
});

const fieldsOf = properties =>
  Object.fromEntries(properties.map(({ name, typeAnnotation }) => [name, typeOf(typeAnnotation)]));

function typeOf({ type, options, elementType, properties }) {
  switch (type.replace('TypeAnnotation', '')) {
    case 'Boolean':
      return ['boolean'];
    case 'String':
      return ['string'];
    case 'Int32':
      return ['integer'];
    case 'Float':
    case 'Double':
      return ['number'];
    case 'StringEnum':
    case 'Int32Enum':
      return options.map(equals => ({ equals }));
    case 'Array':
      return [{ items: typeOf(elementType) }];
    case 'Object':
      return [{ fields: fieldsOf(properties) }];
    default:
      return ['any'];
  }
}

function componentsOf(folder) {
  const { codegenConfig } = JSON.parse(fs.readFileSync(`${folder}/package.json`, 'utf8'));
  const specs = (codegenConfig?.libraries ?? [codegenConfig])
    .filter(config => config && config.type !== 'modules')
    .flatMap(({ jsSrcsDir }) => {
      const sources = path.join(folder, jsSrcsDir);
      return fs.readdirSync(sources, { recursive: true }).map(name => path.join(sources, name));
    })
    .filter(file => /NativeComponent\.[jt]sx?$/.test(file));
  return Object.values(codegen.combineSchemas(specs).modules).flatMap(({ components = {} }) =>
    Object.entries(components).flatMap(([name, { paperComponentName, props }]) =>
      [name, paperComponentName].filter(Boolean).map(hostName => [hostName, fieldsOf(props)]),
    ),
  );
}

const types = Object.fromEntries([
  ...[REACT_NATIVE, ...nativePackages()].flatMap(componentsOf),
  ...Object.keys(CORE_COMPONENTS).map(name => [name, corePropsOf(name)]),
  ['RCTScrollView', corePropsOf('ScrollView')],
]);
fs.writeFileSync(process.argv[2], JSON.stringify(types));
