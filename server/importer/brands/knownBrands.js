import { readFileSync } from 'node:fs';
import { nameWords } from '../../places/twins.js';
import { addTo } from '../../addTo.js';

const WORLD = '001';
const WORLDWIDE_FROM_COUNTRIES = 5;

const [byId, byName] = [new Map(), new Map()];
for (const line of readFileSync(new URL('names.tsv', import.meta.url), 'utf8')
    .trim()
    .split('\n')) {
    const [codes, id, ...names] = line.split('\t');
    const areas = codes.split(' ');
    const brand = { name: names[0], areas, isWorldwide: /\d/.test(codes) || areas.length >= WORLDWIDE_FROM_COUNTRIES };
    if (id) byId.set(id, brand);
    for (const name of names) addTo(byName, nameWords(name).join(''), brand);
}

/**
 * The `{ name, isWorldwide }` of the chain that has this Wikidata item, or trades under these very words in the country.
 */
export function knownBrand(id, words, country) {
    return (
        byId.get(id) ??
        byName.get(words.join(''))?.find(({ areas }) => areas.includes(country) || areas.includes(WORLD))
    );
}
