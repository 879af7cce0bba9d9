import path from 'node:path';
import { z } from 'zod';
import { readJsonFile } from './nativeBundle';

// gesture-handler's hoist-non-react-statics needs react-is 16 (2 KB), and expo-router needs 19.
const ALLOWED_DUPLICATES = ['react-is'];

const PACKAGE_DIRECTORY = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const manifestSchema = z.object({ exports: z.unknown().optional() });

/** Returns the files that `exports` maps the package's own name to, under any condition. */
function listEntryFiles(exports: unknown): string[] {
  if (typeof exports === 'string') return [exports];
  return Object.entries(exports ?? {})
    .filter(([key]) => !key.startsWith('./'))
    .flatMap(([, target]) => listEntryFiles(target));
}

function listBundledEntries(packageDirectory: string, modulePaths: string[]): string[] {
  const { exports } = manifestSchema.parse(readJsonFile(path.join(packageDirectory, 'package.json')));
  const entryPaths = listEntryFiles(exports).map((file) => path.posix.join(packageDirectory, file));
  return modulePaths.filter((modulePath) => entryPaths.includes(modulePath));
}

function groupDirectoriesByPackage(modulePaths: string[]): Map<string, Set<string>> {
  const directoriesByName = new Map<string, Set<string>>();
  for (const modulePath of modulePaths) {
    const [directory, name] = PACKAGE_DIRECTORY.exec(modulePath) ?? [];
    if (directory && name) directoriesByName.set(name, new Set(directoriesByName.get(name)).add(directory));
  }
  return directoriesByName;
}

/** Reports each package that is bundled from two installed versions, or from two builds of one version. */
export function findDuplicatePackages(modulePaths: string[]): string[] {
  const problems: string[] = [];
  for (const [name, directorySet] of groupDirectoriesByPackage(modulePaths)) {
    if (ALLOWED_DUPLICATES.includes(name)) continue;
    const directories = [...directorySet];
    const entries = directories.flatMap((directory) => listBundledEntries(directory, modulePaths));
    const copies = directories.length > 1 ? directories : entries;
    if (copies.length > 1) problems.push(`${name} is bundled more than once: ${copies.join(', ')}`);
  }
  return problems;
}
