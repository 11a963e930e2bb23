import { Refusal } from '@/domain/refusal';
import { checkNesting } from './limits';

const WHAT_CAN_BE_READ =
  'Choose a backup of this app, or an export from Simply Plural, PluralKit, PluralPort, Octocon, Tupperbox or Ampersand.';

export const notAnExport = (looksLike: string): Refusal =>
  new Refusal(
    `This looks like ${looksLike}, not an export. ${WHAT_CAN_BE_READ}`,
  );

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notAnExport('a file that is not UTF-8 text');
  }
}

function whyNotJson(text: string, error: unknown): Refusal {
  const start = text.slice(0, 2000).trimStart();
  if (!start) return new Refusal('This file is empty. Export it again.');
  if (/^[{[]/.test(start)) {
    return new Refusal(
      `This is JSON that is damaged or was cut off. Download or export it again. (${error instanceof Error ? error.message : error})`,
    );
  }
  if (/^\s*[{[]\s*"/m.test(start)) {
    return new Refusal(
      'This file has other text before its JSON. Choose the export as its app wrote it.',
    );
  }
  if (start.startsWith('<')) return notAnExport('a web page');
  return notAnExport(
    /^[^\n]*[,;\t][^\n]*[,;\t][^\n]*\n/.test(start)
      ? 'a spreadsheet (CSV)'
      : 'plain text',
  );
}

/** A file's JSON, or a refusal that says what the file looks like. */
export function parseJsonFile(bytes: Uint8Array): unknown {
  const text = decode(bytes);
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw whyNotJson(text, error);
  }
  checkNesting(value);
  return value;
}
