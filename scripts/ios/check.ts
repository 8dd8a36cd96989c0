import { checkBundle, checkLaunch } from './bundle';
import { checkModules } from './modules';
import { checkPlists } from './plists';
import { checkProject } from './project';
import { checkSwift } from './swift';

/** Each throws, or says what it found in order. */
const CHECKS: Record<string, () => string | Promise<string>> = {
  project: checkProject,
  plists: checkPlists,
  swift: checkSwift,
  modules: checkModules,
  bundle: checkBundle,
  launch: checkLaunch,
};

async function main(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : Object.keys(CHECKS)) {
    try {
      const check = CHECKS[name];
      if (!check) {
        throw new Error(`The checks are: ${Object.keys(CHECKS).join(', ')}.`);
      }
      console.log(`ok    ${name}: ${await check()}`);
    } catch (error) {
      console.error(`FAIL  ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

main(process.argv.slice(2));
