// Writes the list behind Settings → Licences. Run it after adding a library.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { frontend, root, run } from './run.mjs';

const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));

function describe(name) {
  const folder = join(root, 'node_modules', name);
  const file = readdirSync(folder).find((entry) =>
    /^licen[cs]e(\.|$)/i.test(entry),
  );
  const text = file ? readFileSync(join(folder, file), 'utf8') : '';
  return {
    id: name,
    licence: readJson(folder, 'package.json').license,
    copyright:
      /^\s*(Copyright (?:\(c\)|©|\d{4}).*)$/im.exec(text)?.[1].trim() ?? '',
  };
}

// Fonts are listed in content/fonts.ts, under their own names.
const libraries = Object.keys(readJson(frontend, 'package.json').dependencies)
  .filter(
    (name) => !/^(@plural\/|@expo-google-fonts\/|open-dyslexic)/.test(name),
  )
  .map(describe);
const output = join(frontend, 'src/content/libraries.json');
writeFileSync(output, JSON.stringify(libraries, null, 2));
run('prettier', ['--write', output]);
