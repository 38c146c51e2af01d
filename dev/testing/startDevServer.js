import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** The server prints the name of its database, and then its URL. */
function readUrls(serverProcess) {
  const databaseUrl = new URL(process.env.DATABASE_URL);
  return new Promise((resolve, reject) => {
    createInterface({input: serverProcess.stdout}).on('line', line => {
      databaseUrl.pathname = line.match(/^Temporary database: (\w+)/)?.[1] ?? databaseUrl.pathname;
      const [apiUrl] = line.match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
      if (apiUrl) {
        resolve({apiUrl, databaseUrl: databaseUrl.href});
      }
    });
    serverProcess.on('exit', exitCode => reject(new Error(`start dev server: exit code ${exitCode}`)));
  });
}

/**
 * Builds the Go dev server and runs it on a free loopback port, with a temporary database beside DATABASE_URL's.
 *
 * @returns {Promise<{apiUrl: string, databaseUrl: string, stop: () => Promise<void>}>}
 */
export async function startDevServer() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lashfolio-server-'));
  process.on('exit', () => rmSync(outputDirectory, {recursive: true}));
  const binaryPath = path.join(outputDirectory, 'dev');
  execFileSync('go', ['-C', SERVER_DIRECTORY, 'build', '-o', binaryPath, './dev'], {stdio: 'inherit'});

  const serverProcess = spawn(binaryPath, ['-temporary'], {
    env: {...process.env, HOST: '127.0.0.1', PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const serverExit = once(serverProcess, 'exit');
  process.on('exit', () => serverProcess.kill());

  async function stop() {
    serverProcess.kill();
    await serverExit;
  }

  return {...(await readUrls(serverProcess)), stop};
}
