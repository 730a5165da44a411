import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

export const GAZETTEER_PATH = fileURLToPath(new URL('../data/towns.br', import.meta.url));
export const UNITS_PER_DEGREE = 10000;

const VERSION = 1;
const NEWLINE = 0x0a;
const UNPACK_CHUNK_BYTES = 1024 * 1024;

// After a line of JSON come these columns, in this order. Towns run from most to least populous, and keys are sorted.
const NUMBER_COLUMNS = {
    lats: Int32Array,
    lngs: Int32Array,
    populations: Uint32Array,
    keyTowns: Uint32Array,
    areaIndexes: Uint16Array,
    keyKinds: Uint8Array,
};
const TEXT_COLUMNS = ['names', 'keys'];

export function writeGazetteerFile(path, { credit, areas, ...columns }) {
    const sections = [
        ...Object.entries(NUMBER_COLUMNS).map(([name, Type]) => [name, Buffer.from(Type.from(columns[name]).buffer)]),
        ...TEXT_COLUMNS.map((name) => [name, Buffer.from(`${columns[name].join('\n')}\n`)]),
    ];
    const layout = sections.map(([name, bytes]) => ({ name, rows: columns[name].length, bytes: bytes.length }));
    const header = Buffer.from(`${JSON.stringify({ version: VERSION, credit, layout, areas })}\n`);
    writeFileSync(path, brotliCompressSync(Buffer.concat([header, ...sections.map(([, bytes]) => bytes)])));
}

/** Lines stay as bytes until asked for, since half a million strings would be slow to make and costly to hold. */
function textColumn(bytes, length) {
    const starts = new Uint32Array(length + 1);
    for (let at = 0, row = 1; at < bytes.length; at++) {
        if (bytes[at] === NEWLINE) starts[row++] = at + 1;
    }
    return { length, at: (row) => bytes.toString('utf8', starts[row], starts[row + 1] - 1) };
}

export function readGazetteerFile(path) {
    const file = brotliDecompressSync(readFileSync(path), { chunkSize: UNPACK_CHUNK_BYTES });
    let offset = file.indexOf(NEWLINE) + 1;
    const { version, layout, areas } = JSON.parse(file.toString('utf8', 0, offset));
    if (version !== VERSION) {
        throw new Error(`${path} has format ${version}, and this server reads ${VERSION}. Run "npm run towns:build".`);
    }

    const gazetteer = { areas };
    for (const { name, rows, bytes } of layout) {
        // A copy, because a typed array must start on a multiple of its element size.
        const { buffer } = new Uint8Array(file.subarray(offset, offset + bytes));
        const Type = NUMBER_COLUMNS[name];
        gazetteer[name] = Type ? new Type(buffer) : textColumn(Buffer.from(buffer), rows);
        offset += bytes;
    }
    return gazetteer;
}
