import { readFileSync } from 'node:fs';
import { nameWords } from '../../places/twins.js';

const WORLD = '001';

const keyOf = (area, name) => `${area}:${nameWords(name).join('')}`;
const rows = readFileSync(new URL('names.tsv', import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
const KEYS = new Set(rows.flatMap(([area, ...names]) => names.map((name) => keyOf(area, name))));

/** Whether a restaurant or bar chain trades under this very name in the country. */
export const isKnownBrand = (name, country) => KEYS.has(keyOf(country, name)) || KEYS.has(keyOf(WORLD, name));
