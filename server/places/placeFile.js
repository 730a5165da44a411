// A place file is "WHIMBOUT", the format's version, and then sections, each behind its size and CRC-32:
//   the header, as JSON; the census's cells and counts; the size of each cell's block; the id table;
//   and a block for each cell, with a line of JSON for each record.
// All numbers are little-endian. Opening a file reads it only as far as the id table.
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { basename } from 'node:path';
import { crc32 } from 'node:zlib';
import { readVersion1 } from './placeFileV1.js';
import Region from './Region.js';

export const PLACE_FILE_EXTENSION = '.places';

const MAGIC = 'WHIMBOUT';
const VERSION = 2;
const SECTIONS_AT = MAGIC.length + 4;
const SECTION_HEAD_SIZE = 8;
const DAMAGED = 'It is damaged or cut short.';

const bytesOf = ({ buffer, byteOffset, byteLength }) => Buffer.from(buffer, byteOffset, byteLength);
const numbers = (...values) => bytesOf(Uint32Array.from(values));
const section = (bytes) => [numbers(bytes.length, crc32(bytes)), bytes];

/** A file's bytes, piece by piece. */
export function* encodePlaceFile({ header, census, blockSizes, idTable, blocks }) {
    yield* [Buffer.from(MAGIC), numbers(VERSION), ...section(Buffer.from(JSON.stringify(header)))];
    for (const table of [census.cells, census.counts, blockSizes, idTable]) yield* section(bytesOf(table));
    for (const block of blocks) yield* section(block);
}

/** Reads `size` bytes at a position into memory of their own, so that any typed array can view them. */
function readAt(descriptor, position, size) {
    if (position + size > fstatSync(descriptor).size) throw new Error(DAMAGED);
    const bytes = Buffer.allocUnsafeSlow(size);
    readSync(descriptor, bytes, { position });
    return bytes;
}

function check(bytes, checksum) {
    if (crc32(bytes) !== checksum) throw new Error(DAMAGED);
    return bytes;
}

function readVersion2(read, fileSize) {
    function sectionAt(position) {
        const head = read(position, SECTION_HEAD_SIZE);
        return check(read(position + SECTION_HEAD_SIZE, head.readUInt32LE(0)), head.readUInt32LE(4));
    }

    let next = SECTIONS_AT;
    /** Moves past a section, and gives its position. */
    function pass(size = read(next, SECTION_HEAD_SIZE).readUInt32LE(0)) {
        const start = next;
        next += SECTION_HEAD_SIZE + size;
        return start;
    }

    const header = JSON.parse(sectionAt(pass()));
    const cells = new Uint32Array(sectionAt(pass()).buffer);
    const counts = new Uint8ClampedArray(sectionAt(pass()).buffer);
    const blockSizes = new Uint32Array(sectionAt(pass()).buffer);
    const idTableStart = pass();
    const blockStarts = new Float64Array(blockSizes).map(pass);
    if (next !== fileSize) throw new Error(DAMAGED);

    const linesAt = (position) => sectionAt(position).toString().trimEnd().split('\n');
    return {
        header,
        census: { cells, counts },
        readIdTable: () => new BigUint64Array(sectionAt(idTableStart).buffer),
        readBlock: (index) => linesAt(blockStarts[index]).map((line) => JSON.parse(line)),
    };
}

function readContents(descriptor, name) {
    const { size } = fstatSync(descriptor);
    const read = (position, length) => readAt(descriptor, position, length);
    if (size < SECTIONS_AT || read(0, MAGIC.length).toString() !== MAGIC) throw new Error('It is not a place file.');

    const version = read(MAGIC.length, 4).readUInt32LE();
    if (version === VERSION) return readVersion2(read, size);
    if (version !== 1) throw new Error(`It is in format ${version}, and this release reads up to format ${VERSION}.`);

    // Version 1 has one CRC-32 of all that follows the size of its tables.
    const head = read(SECTIONS_AT, SECTION_HEAD_SIZE);
    const bodyAt = SECTIONS_AT + head.length;
    return readVersion1(name, check(read(bodyAt, size - bodyAt), head.readUInt32LE(0)), head.readUInt32LE(4));
}

/** The file stays open, so the region can still be read after it has been replaced or deleted. */
export function openPlaceFile(path) {
    const descriptor = openSync(path);
    const close = () => closeSync(descriptor);
    try {
        const contents = readContents(descriptor, basename(path, PLACE_FILE_EXTENSION));
        return new Region({ ...contents, header: { file: basename(path), ...contents.header }, close });
    } catch (error) {
        close();
        throw error;
    }
}
