// A place file is a header, the tables in V8's serialisation, and then every place's JSON.
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Deserializer, Serializer } from 'node:v8';
import { crc32 } from 'node:zlib';
import Region from './Region.js';
import { buildRegion } from './regionTables.js';

export const PLACE_FILE_EXTENSION = '.places';

const MAGIC = 'WHIMBOUT';
const VERSION = 1;
const [VERSION_AT, CHECKSUM_AT, TABLES_SIZE_AT, HEADER_SIZE] = [8, 12, 16, 20];
// One read call brings in little more than this.
const MAX_FILE_BYTES = 2e9;

const checksumOf = (chunks) => chunks.reduce((sum, chunk) => (chunk.length ? crc32(chunk, sum) : sum), 0);

// Unlike v8.serialize, these classes give each table memory of its own, so the bytes that were read can be freed.
function packTables(tables) {
    const serializer = new Serializer();
    serializer.writeHeader();
    serializer.writeValue(tables);
    return serializer.releaseBuffer();
}

function unpackTables(bytes) {
    const deserializer = new Deserializer(bytes);
    deserializer.readHeader();
    return deserializer.readValue();
}

function encode(records) {
    const { tables, jsonChunks } = buildRegion(records);
    const body = [packTables(tables), ...jsonChunks];
    const header = Buffer.alloc(HEADER_SIZE);
    header.write(MAGIC);
    header.writeUInt32LE(VERSION, VERSION_AT);
    header.writeUInt32LE(checksumOf(body), CHECKSUM_AT);
    header.writeUInt32LE(body[0].length, TABLES_SIZE_AT);
    return [header, ...body];
}

async function decode(file) {
    const { size } = await file.stat();
    async function bytesBetween(start, end) {
        const buffer = Buffer.allocUnsafeSlow(Math.min(end, size) - Math.min(start, size));
        const { bytesRead } = await file.read({ buffer, position: start });
        return buffer.subarray(0, bytesRead);
    }

    const header = await bytesBetween(0, HEADER_SIZE);
    if (header.length < HEADER_SIZE || header.toString('latin1', 0, MAGIC.length) !== MAGIC) {
        throw new Error('it is not a place file');
    }
    const version = header.readUInt32LE(VERSION_AT);
    if (version !== VERSION) throw new Error(`it is in format ${version}, and this server reads format ${VERSION}`);

    const jsonStart = HEADER_SIZE + header.readUInt32LE(TABLES_SIZE_AT);
    const [tables, json] = await Promise.all([bytesBetween(HEADER_SIZE, jsonStart), bytesBetween(jsonStart, size)]);
    if (checksumOf([tables, json]) !== header.readUInt32LE(CHECKSUM_AT)) throw new Error('it is damaged or cut short');
    return new Region(unpackTables(tables), json);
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
    const file = await open(path);
    try {
        return await decode(file);
    } catch (cause) {
        throw new Error(`Cannot load ${path}: ${cause.message}. Import its extract again, or delete it.`, { cause });
    } finally {
        await file.close();
    }
}

/** The region that a file of these records would hold, without the disk. */
export function regionOf(records) {
    const { tables, jsonChunks } = buildRegion(records);
    return new Region(tables, Buffer.concat(jsonChunks));
}
