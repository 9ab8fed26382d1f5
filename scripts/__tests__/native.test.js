// What can be checked of the two native projects without an SDK. Each check also meets a fault.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  APP,
  filesIn,
  nativePackages,
  readAutolinking,
  runCodegen,
  unlinked,
} from '../native/linking.js';
import { importChecker, nativeSourcesIn } from '../native/nativeImports.js';
import { parseXml, xcodeProblems, xmlFilesIn } from '../native/projectFiles.js';
import { isExported, namesTakenBy } from '../native/scriptImports.js';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'afib-native-'));
const generated = path.join(scratch, 'generated');
const projects = [`${APP}/android`, `${APP}/ios`];
const libraries = nativePackages();
const autolinking = readAutolinking();

beforeAll(() => runCodegen(autolinking, generated));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

/** A new folder with these files, given as {name: text}. */
function folderWith(files) {
  const folder = fs.mkdtempSync(`${scratch}/`);
  Object.entries(files).forEach(([name, text]) => fs.writeFileSync(path.join(folder, name), text));
  return folder;
}

describe('autolinking', () => {
  test('finds both projects, and links every native package to both', () => {
    expect(
      Object.values(autolinking.project)
        .map(({ sourceDir }) => sourceDir)
        .sort(),
    ).toEqual(projects);
    expect(libraries).toHaveLength(Object.keys(autolinking.dependencies).length);
    expect(unlinked(libraries, autolinking)).toEqual([]);
  });

  test('a second copy of a library is found', () => {
    expect(unlinked([`${APP}/node_modules/react-native-svg`], autolinking)).toEqual([
      'mobile/node_modules/react-native-svg is not linked on android',
      'mobile/node_modules/react-native-svg is not linked on ios',
    ]);
  });
});

describe('codegen', () => {
  test.each(['android', 'build/generated/ios'])('writes each library’s code in %s', folder => {
    const written = filesIn(path.join(generated, folder), /\.h$/).map(file => path.basename(file));
    const expected = libraries
      .map(root => JSON.parse(fs.readFileSync(`${root}/package.json`, 'utf8')).codegenConfig)
      .filter(config => config && config.type !== 'components')
      .map(({ name }) => `${name}JSI.h`);
    expect(expected).not.toEqual([]);
    expect(written).toEqual(expect.arrayContaining(expected));
  });

  test('leaves out React Native’s own specs, whose code would go into node_modules', () => {
    expect(fs.readdirSync(generated).filter(name => name.startsWith('FBReactNative'))).toEqual([]);
  });

  test('a spec that it cannot translate fails', () => {
    const root = folderWith({
      'package.json': JSON.stringify({
        name: 'faulty',
        codegenConfig: { name: 'Faulty', type: 'modules', jsSrcsDir: '.' },
      }),
      'NativeFaulty.ts': `interface Spec extends TurboModule { read(): Date; }
        export default TurboModuleRegistry.get<Spec>('Faulty');`,
    });
    expect(() => runCodegen({ dependencies: { faulty: { root } } }, folderWith({}))).toThrow(
      /Date/,
    );
  });
});

describe('imports of React Native', () => {
  let missingImports;
  beforeAll(() => {
    missingImports = importChecker(generated, libraries);
  });

  test('all exist, in our native code and in the libraries’', () => {
    const sources = [...projects, ...libraries].flatMap(nativeSourcesIn);
    expect(sources.map(({ file }) => path.basename(file))).toEqual(
      expect.arrayContaining(['MainActivity.kt', 'AppDelegate.swift', 'ImagePickerManager.mm']),
    );
    expect(
      sources.flatMap(source => missingImports(source).map(name => `${source.file}: ${name}`)),
    ).toEqual([]);
  });

  test.each([
    ['A.java', 'import com.facebook.react.bridge.JSIModulePackage;', 1],
    ['A.java', 'import static com.facebook.react.uimanager.ViewProps.NO_SUCH_PROP;', 1],
    ['A.kt', 'import com.facebook.react.bridge.NoSuchClass as Other', 1],
    // It is internal.
    ['A.kt', 'import com.facebook.react.modules.appstate.AppStateModule', 1],
    ['A.java', 'import com.facebook.react.modules.appstate.AppStateModule;', 0],
    ['A.m', '#import <React/RCTWebView.h>', 1],
    ['A.cpp', '#include <react/renderer/moved/ShadowNode.h>', 1],
    ['A.mm', '#ifdef RCT_NEW_ARCH_ENABLED\n#import <React/Gone.h>\n#endif', 1],
    ['A.mm', '#ifdef RCT_NEW_ARCH_ENABLED\n#else\n#import <React/Gone.h>\n#endif', 0],
    ['A.mm', '#if __has_include(<React/Gone.h>)\n#import <React/Gone.h>\n#endif', 0],
    ['A.swift', 'import React_Gone\nclass A: RCTSceneDelegate {}', 2],
  ])('in %s, %j has %i missing', (file, text, count) => {
    expect(missingImports({ file, text })).toHaveLength(count);
  });

  // `npm run test:bundles` does this to every module of both bundles.
  test('a script’s dropped names are found', () => {
    const code = `var _reactNative = _$$_REQUIRE(_dependencyMap[1]);
      use(_$$_REQUIRE(_dependencyMap[0]).useState, _reactNative.View, _reactNative.ViewPropTypes,
        _$$_REQUIRE(_dependencyMap[1]).AsyncStorage);`;
    const dependencies = new Map(['react', 'react-native'].map(name => [name, { data: { name } }]));
    const names = namesTakenBy({ dependencies, output: [{ data: { code } }] });
    expect(names).toEqual(['View', 'ViewPropTypes', 'AsyncStorage']);
    expect(names.filter(isExported)).toEqual(['View']);
  });
});

describe('project files', () => {
  test.each(projects.flatMap(xmlFilesIn).map(file => path.relative(APP, file)))(
    '%s parses',
    name => {
      expect(parseXml(path.join(APP, name))).toBeTruthy();
    },
  );

  test.each([
    ['a.xml', '<manifest><application></manifest>'],
    ['a.xml', '<manifest tools:node="remove" />'],
    ['a.xml', '<string>Tom & Jerry &nbsp;</string>'],
    ['a.plist', '<plist><dict><string>No key</string></dict></plist>'],
  ])('%s with %s does not', (name, text) => {
    expect(() => parseXml(path.join(folderWith({ [name]: text }), name))).toThrow();
  });

  test('the Xcode project is whole, and has a scene delegate', () => {
    expect(xcodeProblems(`${APP}/ios`)).toEqual([]);
  });

  const PROJECT = 'AfibDoctor.xcodeproj/project.pbxproj';

  test.each([
    ['is not defined', PROJECT, /.*SceneDelegate.*PBXFileReference.*\n/, ''],
    ['is defined twice', PROJECT, /.*SceneDelegate.*PBXFileReference.*\n/, '$&$&'],
    ['does not exist', PROJECT, 'AfibDoctor/SceneDelegate', 'AfibDoctor/Moved'],
    ['is not compiled', PROJECT, /.*SceneDelegate.swift in Sources \*\/,\n/, ''],
    ['no scene delegate', 'AfibDoctor/Info.plist', '.SceneDelegate', '.Renamed'],
  ])('"%s" is found in the Xcode project', (problem, name, from, to) => {
    const root = folderWith({});
    const copy = path.join(root, 'mobile/ios');
    fs.cpSync(`${APP}/ios`, copy, {
      recursive: true,
      filter: file => !/\/(Pods|build)$/.test(file),
    });
    // The project names fonts there.
    fs.symlinkSync(path.join(APP, '../node_modules'), path.join(root, 'node_modules'));
    const file = path.join(copy, name);
    fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace(from, to));
    expect(xcodeProblems(copy)).toContainEqual(expect.stringContaining(problem));
  });
});
