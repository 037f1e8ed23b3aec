import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { limitFunction } from 'p-limit';

const COMMAND_PATH = fileURLToPath(new URL('convert-heic-command.js', import.meta.url));
// A 50-megapixel image takes about 6 s on an idle core.
const CONVERSION_TIMEOUT_MS = 90_000;

const executeFile = promisify(execFile);

/** Whether the `mdat` box runs past the end. The decoder would paint the missing tiles green. */
function isTruncated(content) {
  for (let offset = 0; offset + 16 <= content.length;) {
    const shortSize = content.readUInt32BE(offset);
    const size = shortSize === 1 ? Number(content.readBigUInt64BE(offset + 8)) : shortSize;
    if (content.toString('latin1', offset + 4, offset + 8) === 'mdat')
      return offset + size > content.length;
    offset += Math.max(size, 8);
  }
  return false;
}

async function runConversion(input, maxSizePx) {
  const content = Buffer.isBuffer(input) ? input : await readFile(input);
  if (isTruncated(content)) throw new Error('The HEIC image data is incomplete');
  const execution = executeFile(process.execPath, [COMMAND_PATH, String(maxSizePx)], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: CONVERSION_TIMEOUT_MS,
  });
  const [{ stdout }] = await Promise.all([execution, pipeline([content], execution.child.stdin)]);
  return stdout;
}

/**
 * Converts a HEIC buffer or file to PNG. sharp has no HEVC decoder, and the WebAssembly one blocks
 * its thread and never returns its memory, so it runs in a child process, one image at a time.
 */
export const convertHeic = limitFunction(runConversion, { concurrency: 1 });
