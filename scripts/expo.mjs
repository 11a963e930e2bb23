import { copySqlite } from './copy-sqlite.mjs';
import { runExpo } from './run.mjs';

copySqlite();
runExpo(process.argv.slice(2));
