// npm runs this for `npm pack` and for an install from git, which need the builds.
// pnpm runs it too, while setting up the workspace, which does not.
import { run, TO_STDERR } from './run.mjs';

if (!process.env.npm_config_user_agent?.startsWith('pnpm')) {
  run('npm', ['run', '-s', 'build'], { stdio: TO_STDERR });
}
