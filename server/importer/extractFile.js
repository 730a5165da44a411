import { open, stat } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { visitBlock } from './dataBlock.js';

// From fileformat.proto: each block is a 4-byte length, a header of that length, and a blob whose size the header gives.
const LENGTH_BYTES = 4;
const [TYPE_FIELD, DATA_SIZE_FIELD] = [1, 3];
const [RAW_FIELD, ZLIB_FIELD] = [1, 3];
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const SIGNATURE = 'OSMHeader';
const SIGNATURE_WITHIN_BYTES = 32;

const UNREAD_FEATURES = {
    HistoricalInformation: 'It holds the history of the map. Take the present from it with "osmium time-filter".',
    LocationsOnWays: 'Its ways carry their own locations. Import the plain extract that it was made from.',
};

async function checkedSize(path) {
    const stats = await stat(path).catch((error) => {
        throw error.code === 'ENOENT' ? new Error(`There is no file at ${path}.`) : error;
    });
    if (!stats.isFile()) throw new Error('It is not a file. Name the .osm.pbf files themselves.');
    if (stats.size === 0) throw new Error('The file is empty. Download it again.');
    return stats.size;
}

async function bytesAt(file, start, length) {
    if (length > MAX_BLOCK_BYTES) throw new RangeError('A block is larger than the format allows.');
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, start);
    return buffer.subarray(0, bytesRead);
}

function readHeaderField(field, block, pbf) {
    if (field === TYPE_FIELD) block.type = pbf.readString();
    if (field === DATA_SIZE_FIELD) block.length = pbf.readVarint();
}

/** Reads only the headers, so a truncated file is refused at once however large it is. */
async function listBlocks(file, size) {
    const blocks = [];
    let position = 0;
    while (position < size) {
        const headerLength = (await bytesAt(file, position, LENGTH_BYTES)).readUInt32BE();
        const header = new Pbf(await bytesAt(file, position + LENGTH_BYTES, headerLength));
        const block = header.readFields(readHeaderField, { start: position + LENGTH_BYTES + headerLength });
        position = block.start + block.length;
        if (!block.length || position > size) throw new RangeError('A block is empty or runs past the end.');
        blocks.push(block);
    }
    return blocks;
}

async function contentOf(file, { start, length }) {
    const { content } = new Pbf(await bytesAt(file, start, length)).readFields((field, blob, pbf) => {
        if (field === RAW_FIELD) blob.content = pbf.readBytes();
        if (field === ZLIB_FIELD) blob.content = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    }, {});
    return content;
}

function blameDamage(cause) {
    throw new Error('The file is truncated or damaged. Download it again.', { cause });
}

/** Hands an .osm.pbf file's blocks, last first, to a `visitor` as `visitBlock` describes it. */
export async function readBackwards(path, visitor, onProgress) {
    const size = await checkedSize(path);
    const file = await open(path);

    async function read(block) {
        const content = await contentOf(file, block).catch(blameDamage);
        if (!content) throw new Error('Its blocks are not compressed with zlib. Rewrite it with "osmium cat".');
        return content;
    }

    try {
        const isPbf = (await bytesAt(file, 0, SIGNATURE_WITHIN_BYTES)).includes(SIGNATURE);
        if (!isPbf) throw new Error('It is not an OpenStreetMap extract in the .osm.pbf format.');
        const blocks = await listBlocks(file, size).catch(blameDamage);
        const header = await read(blocks[0]);
        for (const [feature, advice] of Object.entries(UNREAD_FEATURES))
            if (header.includes(feature)) throw new Error(advice);

        for (const block of blocks.filter(({ type }) => type === 'OSMData').reverse()) {
            onProgress(1 - (block.start + block.length) / size);
            visitBlock(await read(block), visitor);
        }
        onProgress(1);
    } finally {
        await file.close();
    }
}
