import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';

const SIGNATURE = 'OSMHeader';
const SIGNATURE_WITHIN_BYTES = 32;
const CHUNK_BYTES = 1 << 20;

async function checkedSize(path) {
    const stats = await stat(path).catch((error) => {
        throw error.code === 'ENOENT' ? new Error(`There is no file at ${path}.`) : error;
    });
    if (!stats.isFile()) throw new Error('It is not a file. Name the .osm.pbf files themselves.');
    if (stats.size === 0) throw new Error('The file is empty. Download it again.');
    // The parser would take any file's first bytes for a length, and hold that much in memory before it complained.
    const start = await buffer(createReadStream(path, { end: SIGNATURE_WITHIN_BYTES }));
    if (!start.includes(SIGNATURE)) throw new Error('It is not an OpenStreetMap extract in the .osm.pbf format.');
    return stats.size;
}

function explained(error) {
    const message = error.message.includes('not implemented')
        ? 'Its blocks are not compressed with zlib. Rewrite it with "osmium cat".'
        : 'The file is truncated or damaged. Download it again.';
    return new Error(message, { cause: error });
}

/**
 * Yields `{ index, entities, share }` for each block of an .osm.pbf file whose index `wants` accepts. The others are
 * not even inflated. `share` is how much of the file has been read, from 0 to 1.
 */
export async function* readBlocks(path, { withTags, wants }) {
    const size = await checkedSize(path);
    const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
    const parser = new OSMTransform({ withTags, writeRaw: true });
    let index = -1;
    try {
        // Fed by hand: the parser throws from write(), which inside a pipe would end the process.
        for await (const chunk of file) {
            parser.write(chunk);
            for (let block = parser.read(); block; block = parser.read()) {
                const isHeader = Array.isArray(block);
                if (isHeader || !wants(++index)) continue;
                yield { index, entities: parse(inflateSync(block), parser), share: file.bytesRead / size };
            }
        }
        await finished(parser.end().resume());
    } catch (error) {
        throw explained(error);
    }
}
