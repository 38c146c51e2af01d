// Runs the app's session, store, sync and photo code against the real server. Without options it runs the named
// scenarios and a few seeds; `--seed N` runs one seed, and `--count N` that many from `--seed` or from 1.
// With `--restore`, those seeds restore the database from a backup.
import {parseArgs} from 'node:util';
import {partition, range} from 'es-toolkit';
import {runWithBackups} from '../dev/testing/databaseBackups';
import {startDevServer} from '../dev/testing/startDevServer';
import {runWithDevices} from './devices';
import {concurrentEditScenarios} from './scenarios/concurrentEdits';
import {cursorScenarios} from './scenarios/cursor';
import {deleteScenarios} from './scenarios/delete';
import {limitScenarios} from './scenarios/limits';
import {liveUpdateScenarios} from './scenarios/liveUpdates';
import {mergeScenarios} from './scenarios/merge';
import {moveScenarios} from './scenarios/moves';
import {restoreScenarios} from './scenarios/restore';
import {simulateRestoreSeed, simulateSeed} from './simulateSeed';

const DEFAULT_SEED_COUNT = 6;
const CONCURRENCY = 4;
const SCENARIOS = [
  ...mergeScenarios,
  ...concurrentEditScenarios,
  ...moveScenarios,
  ...cursorScenarios,
  ...deleteScenarios,
  ...limitScenarios,
  ...liveUpdateScenarios,
];

function parsePositiveInteger(optionName, text) {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--${optionName} must be a positive integer, got "${text}"`);
  }
  return Number(text);
}

function createSeedTest(seed) {
  return {name: `seed ${seed}`, run: ({apiUrl}) => simulateSeed(apiUrl, seed)};
}

function createRestoreTest({name, run}) {
  return {
    name,
    isExclusive: true,
    run: ({apiUrl, databaseUrl}) => runWithBackups(databaseUrl, backups => run(apiUrl, backups)),
  };
}

function createRestoreSeedTest(seed) {
  return createRestoreTest({
    name: `restore seed ${seed}`,
    run: (apiUrl, backups) => simulateRestoreSeed(apiUrl, seed, backups),
  });
}

function createScenarioTest({name, hasLiveUpdates, run}) {
  return {name, run: ({apiUrl}) => runWithDevices({apiUrl, deviceCount: 2, hasLiveUpdates}, run)};
}

function selectTests() {
  const {values} = parseArgs({options: {seed: {type: 'string'}, count: {type: 'string'}, restore: {type: 'boolean'}}});
  if (Object.keys(values).length > 0) {
    const firstSeed = parsePositiveInteger('seed', values.seed ?? '1');
    const seeds = range(firstSeed, firstSeed + parsePositiveInteger('count', values.count ?? '1'));
    return seeds.map(values.restore ? createRestoreSeedTest : createSeedTest);
  }
  return [
    ...restoreScenarios.map(createRestoreTest),
    createRestoreSeedTest(1),
    ...SCENARIOS.map(createScenarioTest),
    ...range(1, 1 + DEFAULT_SEED_COUNT).map(createSeedTest),
  ];
}

async function runTests() {
  const tests = selectTests();
  const server = await startDevServer();
  let failedCount = 0;

  async function runRemainingTests(remainingTests) {
    while (remainingTests.length > 0) {
      const {name, run} = remainingTests.shift();
      try {
        await run(server);
        console.log(`PASS ${name}`);
      } catch (error) {
        failedCount++;
        console.log(`FAIL ${name}\n${error.stack}`);
      }
    }
  }

  const [exclusiveTests, concurrentTests] = partition(tests, test => test.isExclusive);
  await runRemainingTests(exclusiveTests);
  await Promise.all(range(CONCURRENCY).map(() => runRemainingTests(concurrentTests)));
  await server.stop();
  console.log(`${tests.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runTests();
