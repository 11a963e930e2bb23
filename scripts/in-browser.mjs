// Runs a tool of frontend/ that drives the production web build in Chromium.
import './build-relay.mjs';
import './build-web.mjs';
import { findBrowser } from './find-browser.mjs';
import { frontend, run } from './run.mjs';

const [command, ...args] = process.argv.slice(2);
run(command, args, {
  cwd: frontend,
  env: { ...process.env, CHROME_PATH: findBrowser() },
});
