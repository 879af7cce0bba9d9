import { execSync } from 'node:child_process';

/** Runs the offline Expo CLI with `args` and returns its standard output. */
export function runExpo(args: string): string {
  return execSync(`npm run --silent expo -- ${args}`, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
