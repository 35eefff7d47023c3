import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { packagePath } from '../../src/paths';
import { codeIn, signIn } from './client';

/** The built program when TEST_PROGRAM names it, else its source. */
const program = process.env.TEST_PROGRAM
  ? [process.env.TEST_PROGRAM]
  : ['--import', 'tsx', packagePath('apps/server/src/cli/main.ts')];

/** Runs `english-podcast` with these arguments. It resolves, with `exitCode`, on failure too. */
export function runProgram(args: string[], env: Record<string, string> = {}) {
  return execa(process.execPath, [...program, ...args], { env, reject: false });
}

/** `english-podcast serve` as its own process. Resolves once it prints its address. */
export async function spawnServer(env: Record<string, string>) {
  const child = runProgram(['serve'], { PORT: '0', SPEECH: 'false', TRANSLATION_MODEL: 'off', ...env });
  const printed: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      printed.push(line);
      const address = /ready at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void child.then(({ stderr }) => reject(new Error(stderr)));
  });

  async function readCode(email: string) {
    for (let tries = 0; tries < 500 && !codeIn(printed, email); tries += 1) await sleep(10);
    const code = codeIn(printed, email);
    if (!code) throw new Error(`No code was printed for ${email}`);
    printed.splice(printed.indexOf(`Sign-in code for ${email}: ${code}`), 1);
    return code;
  }

  return {
    url,
    pid: child.pid,
    printed,
    readCode,
    signIn: (options?: { email?: string; pro?: boolean }) => signIn(url, readCode, options),
    /** Resolves to the process's `stdout` and `stderr`. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return child;
    },
  };
}
