import { readConfig, type Environment } from './config';
import { HealthModule } from './health/health.module';
import { runUntilStopped } from './http/run';
import { serve, type Server } from './http/serve';
import { RelayModule } from './relay/relay.module';

/** Starts the relay inside this process. docs/relay.md lists the settings. */
export async function startRelay(
  environment: Environment = process.env,
): Promise<Server> {
  return serve([RelayModule, HealthModule], readConfig(environment));
}

/** Runs the relay as a command: until a signal, and then it ends the process. */
export const runRelay = (environment?: Environment): Promise<void> =>
  runUntilStopped(() => startRelay(environment));
