import { concatBytes } from '@noble/hashes/utils.js';
import type { ReadableFile } from '@/platform/file-types';
import { damaged } from './format';

const CHUNK_BYTES = 2 ** 20;
const MAX_LINE_CHUNKS = 64;
const NEWLINE = 0x0a;

/** A file's lines that are not blank, trimmed, with only one in memory at a time. */
export async function* readLines(file: ReadableFile): AsyncGenerator<string> {
  let parts: Uint8Array[] = [];
  function takeLine() {
    const line = new TextDecoder().decode(concatBytes(...parts)).trim();
    parts = [];
    return line ? [line] : [];
  }

  for (let offset = 0; offset < file.size;) {
    let chunk = await file.read(offset, CHUNK_BYTES);
    if (chunk.length === 0) break;
    offset += chunk.length;
    for (
      let end = chunk.indexOf(NEWLINE);
      end >= 0;
      end = chunk.indexOf(NEWLINE)
    ) {
      parts.push(chunk.subarray(0, end));
      chunk = chunk.subarray(end + 1);
      yield* takeLine();
    }
    parts.push(chunk);
    if (parts.length > MAX_LINE_CHUNKS)
      throw damaged(`A part of it is longer than ${MAX_LINE_CHUNKS} MB.`);
  }
  yield* takeLine();
}
