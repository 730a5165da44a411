import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { constants, inflateSync } from 'node:zlib';
import Pbf from 'pbf';

// From fileformat.proto: each block is a 4-byte length, a header of that length, and a blob whose size the header
// gives.
const LENGTH_BYTES = 4;
const [TYPE_FIELD, DATA_SIZE_FIELD] = [1, 3];
const [RAW_FIELD, RAW_SIZE_FIELD, ZLIB_FIELD] = [1, 2, 3];
const TIMESTAMP_FIELD = 32;
const [MAX_HEADER_BYTES, MAX_BLOCK_BYTES] = [64 * 2 ** 10, 32 * 2 ** 20];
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

function unlessDamaged(read) {
    try {
        return read();
    } catch (cause) {
        throw new Error('The file is truncated or damaged. Download it again.', { cause });
    }
}

/** Calls `read(bytesAt)` with the file open, and takes any failure in there for damage. */
function reading(path, read) {
    const file = openSync(path);
    function bytesAt(position, length) {
        const bytes = Buffer.allocUnsafe(length);
        return bytes.subarray(0, readSync(file, bytes, { position }));
    }
    try {
        return unlessDamaged(() => read(bytesAt));
    } finally {
        closeSync(file);
    }
}

function readHeaderField(field, block, pbf) {
    if (field === TYPE_FIELD) block.type = pbf.readString();
    if (field === DATA_SIZE_FIELD) block.length = pbf.readVarint();
}

function blockAt(bytesAt, position, size) {
    const headerLength = bytesAt(position, LENGTH_BYTES).readUInt32BE();
    const header = new Pbf(bytesAt(position + LENGTH_BYTES, Math.min(headerLength, MAX_HEADER_BYTES)));
    const block = header.readFields(readHeaderField, { start: position + LENGTH_BYTES + headerLength });
    const room = Math.min(MAX_BLOCK_BYTES, size - block.start);
    if (!block.length || block.length > room) throw new RangeError('A block is empty or too long.');
    return block;
}

/** Reads only their headers, so a truncated file is refused at once however large it is. */
export function dataBlocksIn(path) {
    const { size } = statSync(path);
    return reading(path, (bytesAt) => {
        const blocks = [];
        for (let position = 0; position < size;) {
            const block = blockAt(bytesAt, position, size);
            if (block.type === 'OSMData') blocks.push(block);
            position = block.start + block.length;
        }
        return blocks;
    });
}

function readBlobField(field, blob, pbf) {
    if (field === RAW_FIELD) blob.content = pbf.readBytes();
    // Room for all of it lets zlib finish in one call.
    if (field === RAW_SIZE_FIELD) blob.chunkSize += Math.min(pbf.readVarint(), MAX_BLOCK_BYTES);
    if (field === ZLIB_FIELD) {
        blob.content = inflateSync(pbf.readBytes(), { chunkSize: blob.chunkSize, maxOutputLength: MAX_BLOCK_BYTES });
    }
}

/** The inflated bytes of each of some adjacent blocks, last first. One read of them all keeps a disk going forward. */
export function* contentsOf(path, blocks) {
    const [{ start: first }, last] = [blocks[0], blocks.at(-1)];
    const bytes = reading(path, (bytesAt) => bytesAt(first, last.start + last.length - first));
    for (const { start, length } of blocks.toReversed()) {
        const blob = new Pbf(bytes.subarray(start - first, start - first + length));
        const { content } = unlessDamaged(() =>
            blob.readFields(readBlobField, { chunkSize: constants.Z_DEFAULT_CHUNK }),
        );
        if (!content) throw new Error('Its blocks are not compressed with zlib. Rewrite it with "osmium cat".');
        yield content;
    }
}

/** An .osm.pbf file's `size`, and the `dateSeconds` that its header may give. */
export function openExtract(path) {
    const size = checkedSize(path);
    const isPbf = reading(path, (bytesAt) => bytesAt(0, SIGNATURE_WITHIN_BYTES).includes(SIGNATURE));
    if (!isPbf) throw new Error('It is not an OpenStreetMap extract in the .osm.pbf format.');
    const headerBlock = reading(path, (bytesAt) => blockAt(bytesAt, 0, size));
    const [header] = contentsOf(path, [headerBlock]);
    for (const [feature, advice] of Object.entries(UNREAD_FEATURES)) {
        if (header.includes(feature)) throw new Error(advice);
    }
    const extract = { path, size, dateSeconds: 0 };
    new Pbf(header).readFields((field, _, pbf) => {
        if (field === TIMESTAMP_FIELD) extract.dateSeconds = pbf.readVarint();
    });
    return extract;
}
