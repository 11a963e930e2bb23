import { forkRelay } from './fork-relay.mjs';
import { serveWeb } from './serve-web.mjs';

// Fixed, because the browser's data belongs to its address.
const DEFAULT_PORT = 4680;
const DEFAULT_RELAY_PORT = '4681';

/** Serves the built app, with a local relay beside it for trying Friends. */
export async function serve(relaySettings = {}) {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  let relayUrl = '';
  const { url } = await serveWeb(port, async () => relayUrl).catch((error) => {
    console.error(
      `The app could not be served on port ${port}: ${error.message}\nPORT chooses another, which starts with its own, empty data.`,
    );
    process.exit(1);
  });
  console.log(`Plural System Tracker: ${url}`);
  relayUrl = forkRelay({
    PORT: process.env.RELAY_PORT ?? DEFAULT_RELAY_PORT,
    ...relaySettings,
  }).started.catch(() => {
    console.error(
      'The app is running without a local relay. RELAY_PORT chooses its port.',
    );
    return '';
  });
  await relayUrl;
}
