// Runs the app's session, store, sync and photo code against the real server. Without options it runs the named
// scenarios and a few seeds; `--seed N` runs one seed, and `--count N` that many from `--seed` or from 1.
import {parseArgs} from 'node:util';
import {startDevServer} from '../dev/testing/startDevServer';
import {runWithDevices} from './devices';
import {cursorScenarios} from './scenarios/cursor';
import {deleteScenarios} from './scenarios/delete';
import {limitScenarios} from './scenarios/limits';
import {liveUpdateScenarios} from './scenarios/liveUpdates';
import {mergeScenarios} from './scenarios/merge';
import {simulateSeed} from './simulateSeed';

const DEFAULT_SEED_COUNT = 6;
const CONCURRENCY = 4;
const SCENARIOS = [
  ...mergeScenarios,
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

function createSeedTests(firstSeed, seedCount) {
  return Array.from({length: seedCount}, (_, index) => ({
    name: `seed ${firstSeed + index}`,
    run: apiUrl => simulateSeed(apiUrl, firstSeed + index),
  }));
}

function selectTests() {
  const {values} = parseArgs({options: {seed: {type: 'string'}, count: {type: 'string'}}});
  if (Object.keys(values).length > 0) {
    return createSeedTests(
      parsePositiveInteger('seed', values.seed ?? '1'),
      parsePositiveInteger('count', values.count ?? '1'),
    );
  }
  const scenarioTests = SCENARIOS.map(({name, hasLiveUpdates, run}) => ({
    name,
    run: apiUrl => runWithDevices({apiUrl, deviceCount: 2, hasLiveUpdates}, run),
  }));
  return [...scenarioTests, ...createSeedTests(1, DEFAULT_SEED_COUNT)];
}

async function runTests() {
  const tests = selectTests();
  const server = await startDevServer();
  const remainingTests = [...tests];
  let failedCount = 0;

  async function runRemainingTests() {
    while (remainingTests.length > 0) {
      const {name, run} = remainingTests.shift();
      try {
        await run(server.apiUrl);
        console.log(`PASS ${name}`);
      } catch (error) {
        failedCount++;
        console.log(`FAIL ${name}\n${error.stack}`);
      }
    }
  }

  await Promise.all(Array.from({length: CONCURRENCY}, runRemainingTests));
  await server.stop();
  console.log(`${tests.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runTests();
