// What native source imports from React Native, against what this version and codegen declare.
// It reads text and compiles nothing, so it cannot tell that a method has gone.
import fs from 'node:fs';
import path from 'node:path';
import { filesIn, REACT_NATIVE } from './linking.js';

const JVM_SOURCE = /\.(java|kt)$/;
const APPLE_SOURCE = /\.(h|m|mm|cpp|swift)$/;
// Source for the old architecture, for other systems and for the libraries' own tests.
const NEVER_COMPILED = /\/(paper|oldarch|androidTest|test|windows|macos|example|Pods|build)\//;
// React Native's Gradle plugin writes these.
const FROM_GRADLE = ['PackageList', 'ReactNativeApplicationEntryPoint', 'BuildConfig', 'R'];

const read = file => fs.readFileSync(file, 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

/** The Java, Kotlin, Objective-C, C++ and Swift that a build compiles, as [{file, text}]. */
export const nativeSourcesIn = folder =>
  [...filesIn(folder, JVM_SOURCE), ...filesIn(folder, APPLE_SOURCE)]
    .filter(file => !NEVER_COMPILED.test(file.slice(folder.length)))
    .map(file => ({ file, text: read(file) }));

const TOP_LEVEL =
  /^(?!import|package)((?:[\w@]+ )*?)(?:class|interface|enum|object|typealias|fun|va[lr]) (?!class|interface)(?:<.*?> )?(?:[\w<>?]+\.)*(\w+)/gm;

/** Each top-level name in full, with its file's text and whether Kotlin may import it. */
function jvmDeclarations(folders) {
  const declared = new Map(
    FROM_GRADLE.map(name => [`com.facebook.react.${name}`, { isPublic: true }]),
  );
  for (const file of folders.flatMap(folder => filesIn(folder, JVM_SOURCE))) {
    const text = read(file);
    const [packageName] = matches(text, /^package ([\w.]+)/gm);
    for (const [, modifiers, name] of text.matchAll(TOP_LEVEL)) {
      const isPublic = !/internal|private/.test(modifiers);
      if (isPublic || !declared.has(`${packageName}.${name}`)) {
        declared.set(`${packageName}.${name}`, { text, isPublic });
      }
    }
  }
  return declared;
}

function missingOnAndroid({ file, text }, declared) {
  const imports = /^import (?:static )?(com\.facebook\.(?:react|fbreact)\.[\w.]*\w)(?![\w.])/gm;
  return matches(text, imports).filter(name => {
    const [, outer, member] = /^(.*?\.[A-Z]\w*)\..*?(\w+)$/.exec(name) ?? [null, name];
    const found = declared.get(outer);
    // Java ignores Kotlin's `internal`.
    if (!found || (!found.isPublic && file.endsWith('.kt'))) return true;
    return Boolean(member && found.text) && !new RegExp(`\\b${member}\\b`).test(found.text);
  });
}

const MACROS = { RCT_NEW_ARCH_ENABLED: true, TARGET_OS_OSX: false };

/** Whether to check the lines after an `#if`, and those after its `#else`. */
function branchesOf(directive, condition) {
  // The library itself allows for the header's absence.
  if (/__has_include|VERSION/.test(condition)) return [false, false];
  const [, not, macro] = /^\s*(!?)(?:defined\()?(\w+)\)?\s*(?:\/\/.*)?$/.exec(condition) ?? [];
  if (!(macro in MACROS)) return [true, true];
  const holds = MACROS[macro] !== (directive === 'ifndef' || Boolean(not));
  return [holds, !holds];
}

function compiledLines(text) {
  const open = [];
  return text.split('\n').filter(line => {
    const [, directive, condition] = /^\s*#\s*(if\w*|el\w+|endif)(.*)/.exec(line) ?? [];
    if (directive?.startsWith('if')) open.push(branchesOf(directive, condition));
    else if (directive === 'endif') open.pop();
    else if (directive) open.at(-1)[0] = open.at(-1)[1];
    return open.every(([isCompiled]) => isCompiled);
  });
}

function missingHeaders({ text }, headers) {
  const imports = /^\s*#\s*(?:import|include)\s*<((?:react|RCT|jsi|cxxreact|yoga)\w*\/.+?)>/gim;
  // CocoaPods flattens folders, except those of the C++ headers under react/.
  return matches(compiledLines(text).join('\n'), imports).filter(name => {
    const ending = `/${name.startsWith('react/') ? name : path.basename(name)}`;
    return !headers.get(path.basename(name))?.some(header => header.endsWith(ending));
  });
}

/** Swift imports whole modules, so this also looks for each RCT… name that it uses. */
const missingInSwift = ({ text }, names) =>
  matches(text.replace(/\/\/.*/g, ''), /\b((?<=import )React\w*|RCT[A-Z]\w+)/g).filter(
    name => !names.has(name),
  );

/** Returns missingImports({file, text}), which lists the names that do not exist. */
export function importChecker(codegenFolder, libraryFolders) {
  const declared = jvmDeclarations([`${REACT_NATIVE}/ReactAndroid/src/main/java`, codegenFolder]);
  const ofReactNative = [REACT_NATIVE, codegenFolder].flatMap(folder =>
    filesIn(folder, /\.(h|podspec)$/),
  );
  // Libraries put headers of their own under react/.
  const ofLibraries = libraryFolders.flatMap(folder => filesIn(folder, /\.h$/));
  const headers = new Map();
  for (const file of [...ofReactNative, ...ofLibraries]) {
    headers.set(path.basename(file), [...(headers.get(path.basename(file)) ?? []), file]);
  }
  const swiftNames = new Set(
    ofReactNative.flatMap(file =>
      file.endsWith('.h')
        ? matches(read(file), /\b(RCT\w+)/g)
        : path.basename(file, '.podspec').replaceAll('-', '_'),
    ),
  );
  return source => {
    if (JVM_SOURCE.test(source.file)) return missingOnAndroid(source, declared);
    if (source.file.endsWith('.swift')) return missingInSwift(source, swiftNames);
    return missingHeaders(source, headers);
  };
}
