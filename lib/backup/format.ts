import type { Preferences } from '../settings/preferences';
import type { Records } from './rows';

export const FORMAT = 'pawlance-export';
/** Raise this whenever an older release would refuse or lose part of a new file. */
export const VERSION = 1;
export const FILE_MAX_BYTES = 200_000_000;

/** An export, as docs/export-format.md describes it. */
export interface Backup {
  format: typeof FORMAT;
  version: number;
  exportedAt: string;
  settings: Partial<Preferences>;
  records: Records;
}

export const headerAt = (now: number): Pick<Backup, 'format' | 'version' | 'exportedAt'> => ({
  format: FORMAT,
  version: VERSION,
  exportedAt: new Date(now).toISOString(),
});
