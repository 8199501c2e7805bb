import { readFileSync } from 'node:fs';
import type { ServerProcess } from './process';

/** Resident memory now, or at its peak. Linux only. */
export function megabytes({ child }: ServerProcess, when: 'now' | 'peak'): number {
  const field = when === 'now' ? 'VmRSS' : 'VmHWM';
  const [, kilobytes] = readFileSync(`/proc/${child.pid}/status`, 'utf8').match(`${field}:\\s+(\\d+)`) ?? [];
  return Number(kilobytes) / 1024;
}
