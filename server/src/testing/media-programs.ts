// Sample files that only a real encoder can make. Tests that need one are skipped where it is not installed.
import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const hasProgram = (name: 'ffmpeg' | 'heif-enc'): boolean => !spawnSync(name, ['-h']).error;

/** Runs a command line in a folder that holds `input` as `inputName`, and returns the file that it names last. */
async function runOn(input: Uint8Array, inputName: string, commandLine: string): Promise<Buffer> {
  const [program = '', ...args] = commandLine.split(' ');
  const cwd = await mkdtemp(join(tmpdir(), 'pet-social-sample-'));
  try {
    await writeFile(join(cwd, inputName), input);
    await promisify(execFile)(program, args, { cwd });
    return await readFile(join(cwd, args.at(-1) ?? ''));
  } finally {
    await rm(cwd, { recursive: true });
  }
}

export const toHeic = (jpeg: Uint8Array): Promise<Buffer> =>
  runOn(jpeg, 'in.jpg', 'heif-enc -p preset=ultrafast in.jpg -o out.heic');

/** `input` is the file named `in`, and the last argument names the result. */
export const ffmpeg = (args: string, input = new Uint8Array()): Promise<Buffer> =>
  runOn(input, 'in', `ffmpeg -v error ${args}`);
