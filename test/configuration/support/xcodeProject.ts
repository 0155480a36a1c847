import {posix} from 'node:path';
import plist from 'plist';
import {readText} from './projectFiles';

const project = readText('ios/Homestretch.xcodeproj/project.pbxproj');

export const infoPlist = plist.parse(readText('ios/Homestretch/Info.plist'));

function getObjectField(objectId: string, fieldName: string): string {
  return project.match(new RegExp(`^\\t\\t${objectId} .* ${fieldName} = "?([^"; ]+)`, 'm'))[1];
}

/** Returns the paths of a build phase's files, relative to the project root. */
export function listBuildPhaseFiles(phaseName: 'Resources' | 'Sources'): string[] {
  const [, fileList] = project.match(
    new RegExp(`isa = PBX${phaseName}BuildPhase;[^(]+\\(([^)]*)\\)`),
  );
  return fileList
    .match(/[0-9A-F]{24}/g)
    .map(buildFileId => getObjectField(buildFileId, 'fileRef'))
    .map(fileReferenceId => posix.join('ios', getObjectField(fileReferenceId, 'path')));
}

/** Returns a build setting's value in each configuration that sets it. */
export function listBuildSettingValues(name: string): string[] {
  return [...project.matchAll(new RegExp(`\\t${name} = (.+);`, 'g'))].map(match => match[1]);
}
