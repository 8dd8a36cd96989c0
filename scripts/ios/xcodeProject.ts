import { parse } from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { read } from './tools';

export const XCCONFIG = 'ios/Furrow.xcconfig';

/** The fields that the checks read. Each kind of object has only some. */
interface XcodeObject {
  isa: string;
  name: string;
  path?: string;
  children?: string[];
  mainGroup: string;
  targets: string[];
  buildPhases: string[];
  files: string[];
  fileRef: string;
  dependencies: string[];
  target: string;
  buildConfigurationList: string;
  buildConfigurations: string[];
  baseConfigurationReference: string;
  buildSettings: BuildSettings;
}

export type BuildSettings = Record<string, string>;

export interface Target {
  id: string;
  name: string;
  dependencies: string[];
  phases: { isa: string; paths: string[] }[];
  /** Debug and Release, each over the project's settings and the xcconfig. */
  configurations: BuildSettings[];
}

const readXcconfig = (path: string): BuildSettings =>
  Object.fromEntries(
    [...read(path).matchAll(/^(\w+) *= *(.*)$/gm)].map(match => match.slice(1)),
  );

export function readTargets(): { app: Target; widgets: Target } {
  const file = parse(read('ios/Furrow.xcodeproj/project.pbxproj'));
  const objects = file.objects as unknown as Record<string, XcodeObject>;
  const get = (id = ''): XcodeObject =>
    objects[id] ?? assert.fail(`The project has no object ${id}.`);
  const project = get(file.rootObject);

  const paths = new Map<string, string>();
  const walk = (id: string, folder: string): void => {
    const path = join(folder, get(id).path ?? '');
    paths.set(id, path);
    get(id).children?.forEach(child => walk(child, path));
  };
  walk(project.mainGroup, 'ios');
  const pathOf = (id: string): string =>
    paths.get(id) ?? assert.fail(`The file ${id} is in no group.`);

  const configurationsOf = (owner: XcodeObject): XcodeObject[] =>
    get(owner.buildConfigurationList).buildConfigurations.map(get);

  function settingsOf({ name, buildSettings }: XcodeObject): BuildSettings {
    const base = configurationsOf(project).find(other => other.name === name);
    assert(base, `The project has no ${name} configuration.`);
    return {
      ...readXcconfig(pathOf(base.baseConfigurationReference)),
      ...base.buildSettings,
      ...buildSettings,
    };
  }

  function targetNamed(name: string): Target {
    const id = project.targets.find(target => get(target).name === name);
    assert(id, `The project has no target ${name}.`);
    const target = get(id);
    return {
      id,
      name,
      dependencies: target.dependencies.map(link => get(link).target),
      phases: target.buildPhases.map(get).map(({ isa, files }) => ({
        isa,
        paths: files.map(built => pathOf(get(built).fileRef)),
      })),
      configurations: configurationsOf(target).map(settingsOf),
    };
  }

  return { app: targetNamed('Furrow'), widgets: targetNamed('FurrowWidgets') };
}

export const pathsOf = (
  target: Target,
  phase: 'Sources' | 'Resources' | 'CopyFiles',
): string[] =>
  target.phases
    .filter(({ isa }) => isa === `PBX${phase}BuildPhase`)
    .flatMap(({ paths }) => paths);

export const sharedSettings = (): BuildSettings => readXcconfig(XCCONFIG);
