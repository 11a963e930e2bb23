import './build-relay.mjs';
import './build-web.mjs';
import { findBrowser } from './find-browser.mjs';
import { frontend, run } from './run.mjs';

run('playwright', ['test', ...process.argv.slice(2)], {
  cwd: frontend,
  env: { ...process.env, CHROME_PATH: findBrowser() },
});
