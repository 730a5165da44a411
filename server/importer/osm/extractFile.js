import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { constants, inflateSync } from 'node:zlib';
import Pbf from 'pbf';

// From fileformat.proto: each block is a 4-byte length, a header of that length, and a blob whose size the header
// gives.
const LENGTH_BYTES = 4;
const [TYPE_FIELD, DATA_SIZE_FIELD] = [1, 3];
const [RAW_FIELD, RAW_SIZE_FIELD, ZLIB_FIELD] = [1, 2, 3];
const TIMESTAMP_FIELD = 32;
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const SIGNATURE = 'OSMHeader';
const SIGNATURE_WITHIN_BYTES = 32;

const UNREAD_FEATURES = {
    HistoricalInformation: 'It holds the history of the map. Take the present from it with "osmium time-filter".',
    LocationsOnWays: 'Its ways carry their own locations. Import the plain extract that it was made from.',
};

function checkedSize(path) {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats) throw new Error(`There is no file at ${path}.`);
    if (!stats.isFile()) throw new Error('It is not a file. Name the .osm.pbf files themselves.');
    if (stats.size === 0) throw new Error('The file is empty. Download it again.');
    return stats.size;
}

/** Calls `read(bytesAt)` with the file open, and takes any failure in there for damage. */
function reading(path, read) {
    const file = openSync(path);
    try {
        return read((position, length) => {
            if (length > MAX_BLOCK_BYTES) throw new RangeError('A block is larger than the format allows.');
            const bytes = Buffer.allocUnsafe(length);
            return bytes.subarray(0, readSync(file, bytes, { position }));
        });
    } catch (cause) {
        throw new Error('The file is truncated or damaged. Download it again.', { cause });
    } finally {
        closeSync(file);
    }
}

function readHeaderField(field, block, pbf) {
    if (field === TYPE_FIELD) block.type = pbf.readString();
    if (field === DATA_SIZE_FIELD) block.length = pbf.readVarint();
}

/** Reads only the headers, so a truncated file is refused at once however large it is. */
function listBlocks(bytesAt, size) {
    const blocks = [];
    let position = 0;
    while (position < size) {
        const headerLength = bytesAt(position, LENGTH_BYTES).readUInt32BE();
        const header = new Pbf(bytesAt(position + LENGTH_BYTES, headerLength));
        const block = header.readFields(readHeaderField, { start: position + LENGTH_BYTES + headerLength });
        position = block.start + block.length;
        if (!block.length || position > size) throw new RangeError('A block is empty or runs past the end.');
        blocks.push(block);
    }
    return blocks;
}

function readBlobField(field, blob, pbf) {
    if (field === RAW_FIELD) blob.content = pbf.readBytes();
    // Room for all of it lets zlib finish in one call.
    if (field === RAW_SIZE_FIELD) blob.chunkSize += Math.min(pbf.readVarint(), MAX_BLOCK_BYTES);
    if (field === ZLIB_FIELD) {
        blob.content = inflateSync(pbf.readBytes(), { chunkSize: blob.chunkSize, maxOutputLength: MAX_BLOCK_BYTES });
    }
}

/** A block's bytes, inflated. */
export function contentOf(path, { start, length }) {
    const { content } = reading(path, (bytesAt) =>
        new Pbf(bytesAt(start, length)).readFields(readBlobField, { chunkSize: constants.Z_DEFAULT_CHUNK }),
    );
    if (!content) throw new Error('Its blocks are not compressed with zlib. Rewrite it with "osmium cat".');
    return content;
}

/** An .osm.pbf file's `size`, its data `blocks`, and the `dateSeconds` that its header may give. */
export function openExtract(path) {
    const size = checkedSize(path);
    const isPbf = reading(path, (bytesAt) => bytesAt(0, SIGNATURE_WITHIN_BYTES).includes(SIGNATURE));
    if (!isPbf) throw new Error('It is not an OpenStreetMap extract in the .osm.pbf format.');
    const blocks = reading(path, (bytesAt) => listBlocks(bytesAt, size));
    const header = contentOf(path, blocks[0]);
    for (const [feature, advice] of Object.entries(UNREAD_FEATURES)) {
        if (header.includes(feature)) throw new Error(advice);
    }
    const extract = { path, size, blocks: blocks.filter(({ type }) => type === 'OSMData'), dateSeconds: 0 };
    new Pbf(header).readFields((field, _, pbf) => {
        if (field === TIMESTAMP_FIELD) extract.dateSeconds = pbf.readVarint();
    });
    return extract;
}
