// The hand-edited files of the two native projects, read as their tools would read them.
import fs from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import xcode from 'xcode';
import { filesIn } from './linking.js';

// What a build or CocoaPods adds.
const isSource = name => !/\/(build|Pods)\//.test(name);

const XML = /\.(xml|plist|storyboard|xcprivacy|xcscheme|entitlements)$/;
const PROPERTY_LIST = /\.(plist|xcprivacy|entitlements)$/;

export const xmlFilesIn = folder =>
  filesIn(folder, XML).filter(file => isSource(file.slice(folder.length)));

/** Throws at the first fault. */
export function parseXml(file) {
  const text = fs.readFileSync(file, 'utf8');
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
  return PROPERTY_LIST.test(file) ? plist.parse(text) : document;
}

const objectsOf = (project, kind) =>
  Object.entries(project.objects[kind]).flatMap(([id, object]) =>
    id.endsWith('_comment') ? [] : { id, ...object },
  );
const unquoted = value => value.replaceAll('"', '');

function idProblems(text) {
  const defined = [...text.matchAll(/^\t\t([0-9A-F]{24}) .*= \{/gm)].map(([, id]) => id);
  return [
    ...[...new Set(text.match(/\b[0-9A-F]{24}\b/g))]
      .filter(id => !defined.includes(id))
      .map(id => `${id} is not defined`),
    ...defined.filter((id, at) => defined.indexOf(id) < at).map(id => `${id} is defined twice`),
  ];
}

function compiledFiles(project) {
  const [{ files }] = objectsOf(project, 'PBXSourcesBuildPhase');
  const { PBXBuildFile, PBXFileReference } = project.objects;
  return files.map(({ value }) => unquoted(PBXFileReference[PBXBuildFile[value].fileRef].path));
}

// Without a scene delegate, an app built with Xcode 27 crashes at launch or stays black.
function hasSceneDelegate(info, swift) {
  const [scene] =
    info.UIApplicationSceneManifest?.UISceneConfigurations?.UIWindowSceneSessionRoleApplication ??
    [];
  const name = scene?.UISceneDelegateClassName?.replace('$(PRODUCT_MODULE_NAME).', '');
  return new RegExp(`class ${name}:.*UIWindowSceneDelegate`).test(swift);
}

/** `folder` is the app's ios/. */
export function xcodeProblems(folder) {
  const inProject = name => path.join(folder, name);
  const file = inProject('AfibDoctor.xcodeproj/project.pbxproj');
  const { project } = xcode.project(file).parseSync().hash;
  const undefinedIds = idProblems(fs.readFileSync(file, 'utf8'));
  if (undefinedIds.length > 0) return undefinedIds;

  const absent = objectsOf(project, 'PBXFileReference')
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map(reference => unquoted(reference.path))
    .filter(name => !name.startsWith('Target Support Files') && !fs.existsSync(inProject(name)));
  if (absent.length > 0) return absent.map(name => `${name} does not exist`);

  const compiled = compiledFiles(project).map(inProject);
  const swift = compiled.map(name => fs.readFileSync(name, 'utf8')).join('\n');
  return [
    ...filesIn(inProject('AfibDoctor'), /\.swift$/)
      .filter(name => !compiled.includes(name))
      .map(name => `${path.basename(name)} is not compiled`),
    ...(hasSceneDelegate(parseXml(inProject('AfibDoctor/Info.plist')), swift)
      ? []
      : ['Info.plist names no scene delegate of the app']),
  ];
}
