import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fold } from '../../rules/text.js';
import { listRegions } from '../places/folder.js';
import { runCommand } from './runCommand.js';

function fileOf(typed, { regions, badFiles }) {
    const entries = [...regions, ...badFiles.map(({ name }) => ({ name, file: name }))];
    if (entries.some(({ file }) => file === typed)) return typed;
    const isTyped = (text) => fold(text) === fold(typed.trim());
    const files = entries.filter(({ name, file }) => isTyped(name) || isTyped(file)).map(({ file }) => file);
    if (files.length === 0) throw new Error(`There is no region "${typed}". "npm run places:list" shows them all.`);
    if (files.length > 1)
        throw new Error(`Several regions are called "${typed}". Name one file: ${files.sort().join(', ')}.`);
    return files[0];
}

await runCommand('places:remove', (command, { PLACES_DIR }) =>
    command
        .description(
            'Deletes regions from PLACES_DIR. Corrections are kept, and apply again if their places come back.',
        )
        .argument('<REGION...>', 'names or files, as places:list shows them')
        .action(async (typed) => {
            const folder = listRegions(PLACES_DIR);
            for (const file of new Set(typed.map((text) => fileOf(text, folder)))) {
                await rm(join(PLACES_DIR, file));
                console.log(`Removed ${file}.`);
            }
        }),
);
