import './build-web.mjs';
import { serveWeb } from './serve-web.mjs';

// Fixed, because the browser's data belongs to its address.
const DEFAULT_PORT = 4680;

const { url } = await serveWeb(Number(process.env.PORT ?? DEFAULT_PORT));
console.log(`Plural System Tracker: ${url}`);
