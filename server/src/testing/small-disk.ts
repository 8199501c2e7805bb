import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freeBytes } from '../lib/disk';

export interface SmallDisk {
  folder: string;
  /** Fills the disk until this much is left. */
  leave(megabytes: number): void;
  empty(): void;
}

/** Mounts a disk in memory for the running test, or returns nothing without the right to. */
export function smallDiskForTest(megabytes: number): SmallDisk | undefined {
  const folder = mkdtempSync(join(tmpdir(), 'pet-social-disk-'));
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'none', folder]).status === 0;
  onTestFinished(() => {
    if (mounted) execFileSync('umount', ['--lazy', folder]);
    rmdirSync(folder);
  });
  if (!mounted) return undefined;

  const filler = join(folder, 'filler');
  const empty = (): void => rmSync(filler, { force: true });
  return {
    folder,
    empty,
    leave(megabytesLeft) {
      empty();
      writeFileSync(filler, '');
      // The server may take a little meanwhile, in which case the disk is as full as it can be.
      spawnSync('fallocate', ['--length', String(freeBytes(folder) - megabytesLeft * 1_000_000), filler]);
      if (megabytesLeft === 0)
        spawnSync('dd', ['if=/dev/zero', `of=${filler}`, 'bs=1M', 'oflag=append', 'conv=notrunc']);
    },
  };
}
