import { join } from 'node:path';
import { CATEGORY_IDS } from '../../../rules/categories.js';
import { counted, figure } from '../../figures.js';
import { dateOf } from '../output.js';
import { withScratchDir } from '../scratchDir.js';
import { download } from './download.js';
import { importApart } from './importApart.js';
import { withProgress } from './progress.js';
import { isAddress, withoutPassword } from './source.js';

const titleOf = (category) => category.replace('_', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase());
const contentsOf = ({ count, dataDate }) => `${counted(count, 'place')}, data date ${dateOf(dataDate)}`;

function summaryOf({ region, replaced, counts }) {
    const age = ({ dataDate }) => (dataDate > region.dataDate ? 'a newer' : 'the earlier');
    return [
        `Saved the region "${region.name}" as ${region.file}: ${contentsOf(region)}.`,
        ...replaced.map((old) => `It replaced ${age(old)} copy of that region: ${contentsOf(old)}.`),
        `Left out: ${figure(counts.closed)} closed or private, ${figure(counts.duplicates)} mapped twice.`,
        ...CATEGORY_IDS.map((id) => `  ${titleOf(id).padEnd(12)}${figure(counts.byCategory[id]).padStart(10)}`),
    ].join('\n');
}

/** Resolves to what `importRegion` gives, or to null for an address that has not changed. */
async function importExtract({ source, name, validators: known }, { placesDir, scratchDir, signal, isQuiet }) {
    const step = (title, work) => (isQuiet ? work(() => {}) : withProgress(title, work));
    const importFile = (path, validators) =>
        step('importing', (onProgress) =>
            importApart(path, { placesDir, scratchDir, name, source, validators }, { signal, onProgress }),
        );
    if (!isAddress(source)) return importFile(source, null);

    const path = join(scratchDir, 'download.osm.pbf');
    const validators = await step('downloading', (onProgress) => download(source, path, { known, signal, onProgress }));
    return validators && importFile(path, validators);
}

/**
 * Imports each `{ source, name }` in turn. One that has the `validators` of an earlier download is skipped when it has
 * not changed. One that fails is named and sets the exit code, and the rest go on.
 */
export async function importExtracts(extracts, placesDir, { isQuiet = false } = {}) {
    const inform = isQuiet ? () => {} : console.log;
    for (const extract of extracts) {
        const source = withoutPassword(extract.source);
        await withScratchDir(placesDir, async (scratchDir, signal) => {
            inform(`Reading ${source}`);
            try {
                const result = await importExtract(extract, { placesDir, scratchDir, signal, isQuiet });
                if (result) console.log(summaryOf(result));
                else inform(`The region "${extract.name}" is unchanged.`);
            } catch (error) {
                signal.throwIfAborted();
                console.error(`Could not import ${source}. ${error.message} The places already there are untouched.`);
                process.exitCode = 1;
            }
        });
    }
}
