// A place file is a header, the tables in V8's serialisation, and then every place's JSON.
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { crc32 } from 'node:zlib';
import Region from './Region.js';
import { buildRegion } from './regionTables.js';

export const PLACE_FILE_EXTENSION = '.places';

const MAGIC = 'WHIMBOUT';
const VERSION = 2;
const [VERSION_AT, CHECKSUM_AT, TABLES_SIZE_AT, HEADER_SIZE] = [8, 12, 16, 20];
// The most that Node reads in one call.
const MAX_FILE_BYTES = 2 ** 31 - 1;

function encode(records) {
    const { tables, jsonChunks } = buildRegion(records);
    const body = [serialize(tables), ...jsonChunks];
    const header = Buffer.alloc(HEADER_SIZE);
    header.write(MAGIC);
    header.writeUInt32LE(VERSION, VERSION_AT);
    header.writeUInt32LE(
        body.reduce((sum, chunk) => crc32(chunk, sum), 0),
        CHECKSUM_AT,
    );
    header.writeUInt32LE(body[0].length, TABLES_SIZE_AT);
    return [header, ...body];
}

function decode(bytes) {
    if (bytes.length < HEADER_SIZE || bytes.toString('latin1', 0, MAGIC.length) !== MAGIC) {
        throw new Error('it is not a place file');
    }
    const version = bytes.readUInt32LE(VERSION_AT);
    if (version !== VERSION) throw new Error(`it is in format ${version}, and this server reads format ${VERSION}`);

    const body = bytes.subarray(HEADER_SIZE);
    if (crc32(body) !== bytes.readUInt32LE(CHECKSUM_AT)) throw new Error('it is damaged or cut short');
    const tablesSize = bytes.readUInt32LE(TABLES_SIZE_AT);
    return new Region(deserialize(body.subarray(0, tablesSize)), body.subarray(tablesSize));
}

/** Stores a region, or replaces the one of that name. A failure leaves the folder as it was. */
export async function writePlaceFile(directory, regionName, records) {
    const chunks = encode(records);
    if (chunks.reduce((size, chunk) => size + chunk.length, 0) > MAX_FILE_BYTES) {
        throw new Error(`${regionName} needs a place file of over 2 GB. Import it as several smaller extracts.`);
    }
    const path = join(directory, regionName + PLACE_FILE_EXTENSION);
    const draft = `${path}.${process.pid}.tmp`;
    await mkdir(directory, { recursive: true });
    try {
        await writeFile(draft, chunks, { flush: true });
        await rename(draft, path);
    } finally {
        await rm(draft, { force: true });
    }
}

export async function readPlaceFile(path) {
    try {
        return decode(await readFile(path));
    } catch (cause) {
        throw new Error(`Cannot load ${path}: ${cause.message}. Import its extract again, or delete it.`, { cause });
    }
}

/** The region that a file of these records would hold, without the disk. */
export function regionOf(records) {
    return decode(Buffer.concat(encode(records)));
}
