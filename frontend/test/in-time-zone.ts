import { runInThisContext } from 'node:vm';

/** Sets the time zone for the tests of one `describe`. Jest's own `process` is a copy, which dates ignore. */
export function inTimeZone(zone: string) {
  const { env } = runInThisContext('process');
  const original = env.TZ;
  beforeAll(() => void (env.TZ = zone));
  afterAll(
    () => void (original === undefined ? delete env.TZ : (env.TZ = original)),
  );
}
