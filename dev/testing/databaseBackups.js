import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const runCommand = promisify(execFile);

/**
 * Passes `callback` the functions that back up the database and restore it, as an operator does. A restore affects
 * every account, so nothing else may use the server meanwhile.
 */
export async function runWithBackups(databaseUrl, callback) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lashfolio-backup-'));
  const dumpPath = path.join(outputDirectory, 'database.dump');
  try {
    await callback({
      createBackup: () => runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]),
      restoreBackup: () =>
        runCommand('pg_restore', ['--clean', '--single-transaction', `--dbname=${databaseUrl}`, dumpPath]),
    });
  } finally {
    await rm(outputDirectory, {recursive: true});
  }
}
