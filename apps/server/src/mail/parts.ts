import type { Database } from '../database/database.ts';
import type { FileStore } from '../files/file-store.ts';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import type { Mailer } from './mailer.ts';

export interface MailParts {
  database: Database;
  files: FileStore;
  mailer: Mailer;
  settings: Settings;
  log: Log;
  /** Where links lead. */
  origin: string;
}
