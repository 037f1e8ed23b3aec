import { PassThrough, pipeline } from 'node:stream';
import { stringify } from 'csv-stringify';

const CHUNK_BYTES = 64 * 1024;
// A paused download would otherwise hold its database connection and snapshot indefinitely.
const IDLE_TIMEOUT_MS = 60_000;

/** Compressing and sending each row as a chunk of its own would take most of an export's time. */
async function* joinChunks(source) {
  let chunks = [];
  let byteCount = 0;
  for await (const chunk of source) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount < CHUNK_BYTES) continue;
    yield Buffer.concat(chunks);
    chunks = [];
    byteCount = 0;
  }
  yield Buffer.concat(chunks);
}

/**
 * Streams `rows`, an iterable or async iterable of arrays, as a download that Hungarian Excel opens:
 * UTF-8 with a BOM, semicolons and decimal commas. Text that looks like a formula stays text.
 */
export function sendCsv(reply, { fileName, header, rows }) {
  const stringifier = stringify({
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    header: true,
    columns: header.map((title, index) => ({ key: String(index), header: title })),
    escape_formulas: true,
    cast: {
      number: (value) => ({ value: String(value).replace('.', ','), escape_formulas: false }),
    },
  });
  const stream = pipeline(rows, stringifier, joinChunks, new PassThrough(), (error) => {
    if (error) reply.log.warn({ err: error }, 'CSV export interrupted');
  });
  reply.raw.setTimeout(IDLE_TIMEOUT_MS, () => reply.raw.destroy());
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(stream);
}
