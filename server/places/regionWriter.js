import { closeSync, fsyncSync, openSync, readSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addTo } from '../addTo.js';
import { enclose, overlap, widen } from './area.js';
import { mergeCensuses } from './census.js';
import { listRegions } from './folder.js';
import { PLACE_FILE_EXTENSION, encodePlaceFile } from './placeFile.js';
import { concatenated, lowerBound } from './lists.js';

// An area is drawn round places, so two extracts of one village need not quite meet.
const SAME_AREA_M = 500;
const FILE_NAME_MAX = 60;
const WRITE_BYTES = 1 << 20;

/** Each cell's lines, gathered from the batches in the spill file, where every batch lies in the order of its cells. */
function* gatherBlocks(spill, batches, cells, blockSizes) {
    const waitingAt = new Map();
    const queue = (cursor) => addTo(waitingAt, cursor.batch.census.cells[cursor.index], cursor);

    for (const batch of batches) queue({ batch, index: 0, position: batch.position });
    for (const [at, cell] of cells.entries()) {
        const block = Buffer.allocUnsafe(blockSizes[at]);
        let offset = 0;
        for (const { batch, index, position } of waitingAt.get(cell)) {
            const length = batch.sizes[index];
            offset += readSync(spill, block, offset, length, position);
            queue({ batch, index: index + 1, position: position + length });
        }
        waitingAt.delete(cell);
        yield block;
    }
}

function writePieces(path, pieces) {
    const descriptor = openSync(path, 'w');
    try {
        const waiting = [];
        let size = 0;
        for (const piece of pieces) {
            waiting.push(piece);
            size += piece.length;
            if (size < WRITE_BYTES) continue;
            writeFileSync(descriptor, Buffer.concat(waiting.splice(0)));
            size = 0;
        }
        writeFileSync(descriptor, Buffer.concat(waiting));
        fsyncSync(descriptor);
    } finally {
        closeSync(descriptor);
    }
}

/** The name of a file that cannot be read counts as free, so importing its extract again mends it. */
function freeFileName(name, regions) {
    const stem = name.slice(0, FILE_NAME_MAX).replace(/^\.|[^\p{L}\p{M}\p{N} ._()-]/gu, '_');
    const isTaken = (file) => regions.some((region) => region.file.toLowerCase() === file.toLowerCase());
    let file = stem + PLACE_FILE_EXTENSION;
    for (let number = 2; isTaken(file); number += 1) file = `${stem}-${number}${PLACE_FILE_EXTENSION}`;
    return file;
}

function publish(draft, directory, header) {
    const { regions } = listRegions(directory);
    const reach = header.area && widen(header.area, SAME_AREA_M);
    const replaced = regions.filter(({ name, area }) => name === header.name && overlap(area, reach));
    const file = replaced[0]?.file ?? freeFileName(header.name, regions);
    renameSync(draft, join(directory, file));
    for (const other of replaced.slice(1)) rmSync(join(directory, other.file));
    return { region: { file, ...header }, replaced };
}

/**
 * Writes a region of any size, a batch (batch.js) at a time. Until the rename that ends `finish`, it touches only
 * `scratchDir`, which must be on the folder's disk and is the caller's to delete.
 */
export function createRegionWriter(directory, scratchDir) {
    const spill = openSync(join(scratchDir, 'region.spill'), 'w+');
    const batches = [];
    let spilled = 0;

    function add({ bytes, ...batch }) {
        writeFileSync(spill, bytes);
        batches.push({ ...batch, position: spilled });
        spilled += bytes.length;
    }

    /** Gives the new header as `region`, and as `replaced` those that had its name and overlapped it. */
    function finish({ name, dataDate, source = null, validators = null }) {
        const each = (field) => batches.map((batch) => batch[field]);
        const importedAt = new Date().toISOString();
        const header = {
            name,
            area: enclose(each('area')),
            dataDate: new Date(dataDate ?? importedAt).toISOString(),
            importedAt,
            source,
            validators,
            count: each('count').reduce((sum, count) => sum + count, 0),
        };

        const census = mergeCensuses(each('census'), (a, b) => a + b);
        const blockSizes = new Uint32Array(census.cells.length);
        for (const batch of batches) {
            batch.census.cells.forEach((cell, at) => (blockSizes[lowerBound(census.cells, cell)] += batch.sizes[at]));
        }
        const idTable = concatenated(BigUint64Array, each('idTable')).sort();
        const blocks = gatherBlocks(spill, batches, census.cells, blockSizes);

        const draft = join(scratchDir, 'region.draft');
        try {
            writePieces(draft, encodePlaceFile({ header, census, blockSizes, idTable, blocks }));
        } finally {
            closeSync(spill);
        }
        return publish(draft, directory, header);
    }

    return { add, finish };
}
