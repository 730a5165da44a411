import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { migrateFromVersion1 } from './build/migrate.js';
import { TextColumn } from './TextColumn.js';

export const GAZETTEER_PATH = fileURLToPath(new URL('../data/towns.br', import.meta.url));
export const UNITS_PER_DEGREE = 10000;

const VERSION = 2;
const UNPACK_CHUNK_BYTES = 1024 * 1024;

// A file is a line of JSON and then the columns of four tables. A column that is not listed here is lines of text.
const NUMBER_COLUMNS = {
    // `towns`, from the most populous to the least, with their `names`. Wherever an index is absent, it is -1.
    lats: Int32Array,
    lngs: Int32Array,
    populations: Uint32Array,
    nameCounts: Uint8Array, // How many other names the source has for it.
    cityIndexes: Int32Array, // The town that it is a district of.
    areaIndexes: Uint16Array, // The smallest area that it lies in.
    needsCounty: Uint8Array, // 1 when only its county tells it from a larger namesake.
    // `areas`, which are countries, regions and counties, with their `names` and ISO 3166 `codes`.
    parents: Int32Array,
    largestTowns: Uint32Array,
    // `townKeys` and `areaKeys`, with their sorted `keys`.
    keyKinds: Uint8Array,
    keyTowns: Uint32Array,
    keyAreas: Uint16Array,
};

function columnBytes(name, values) {
    const Type = NUMBER_COLUMNS[name];
    return Type ? Buffer.from(Type.from(values).buffer) : Buffer.from(TextColumn.from(values).text);
}

export function writeGazetteerFile(path, { credit, ...tables }) {
    const sections = Object.entries(tables).flatMap(([table, columns]) =>
        Object.entries(columns).map(([name, values]) => ({
            table,
            name,
            rows: values.length,
            data: columnBytes(name, values),
        })),
    );
    const layout = sections.map(({ data, ...section }) => ({ ...section, bytes: data.length }));
    const header = Buffer.from(`${JSON.stringify({ version: VERSION, credit, layout })}\n`);
    writeFileSync(`${path}.draft`, brotliCompressSync(Buffer.concat([header, ...sections.map(({ data }) => data)])));
    renameSync(`${path}.draft`, path);
}

/** Its tables, other than any that are `unwanted`. */
export function readGazetteerFile(path, unwanted = []) {
    const file = brotliDecompressSync(readFileSync(path), { chunkSize: UNPACK_CHUNK_BYTES });
    let offset = file.indexOf('\n') + 1;
    const header = JSON.parse(file.toString('utf8', 0, offset));
    if (header.version > VERSION) {
        throw new Error(
            `${path} has format ${header.version}, and this server reads up to ${VERSION}. Run "npm run towns:build".`,
        );
    }

    const tables = {};
    for (const { table = 'towns', name, rows, bytes } of header.layout) {
        const data = file.subarray(offset, (offset += bytes));
        if (unwanted.includes(table)) continue;
        const Type = NUMBER_COLUMNS[name];
        tables[table] ??= {};
        // A copy, because a typed array must start on a multiple of its element size.
        tables[table][name] = Type ? new Type(new Uint8Array(data).buffer) : new TextColumn(data.toString(), rows);
    }
    return header.version === 1 ? migrateFromVersion1(tables.towns, header.areas) : tables;
}
