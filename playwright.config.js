import {defineConfig} from '@playwright/test';
import {config as loadEnvironment} from 'dotenv';
import {findChromium} from './dev/findChromium';

loadEnvironment({path: ['.env', '.env.example'], quiet: true});

// The ports next to those of `npm run dev`, so that both can run at once.
const env = {PORT: `${Number(process.env.PORT) + 1}`, PREVIEW_PORT: `${Number(process.env.PREVIEW_PORT) + 1}`};
const baseURL = `http://localhost:${env.PREVIEW_PORT}`;
const serverOptions = {env, timeout: 600_000, gracefulShutdown: {signal: 'SIGINT', timeout: 15_000}};

// The tests run on the development build that `npm run dev` serves; screenshots and benchmarks on the optimized one.
const previewMode = process.env.PREVIEW_MODE ?? 'production';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 20_000},
  projects: [
    {name: 'tests', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: '*.screens.js', timeout: 400_000},
    {
      name: 'benchmarks',
      testDir: 'benchmarks',
      testMatch: '*.browser.js',
      timeout: 400_000,
      expect: {timeout: 120_000},
      workers: 1,
    },
  ],
  use: {
    baseURL,
    actionTimeout: 20_000,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {...serverOptions, command: 'go -C server run ./dev -temporary', port: Number(env.PORT)},
    {
      ...serverOptions,
      command: `webpack serve --config web/webpack.config.js --mode ${previewMode} --no-client --no-hot --infrastructure-logging-level none`,
      url: baseURL,
    },
  ],
});
