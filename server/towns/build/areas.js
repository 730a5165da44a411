import { KEY_KINDS, wordsOf } from '../keys.js';
import { compileKeys, countWords, initialsOf } from './keyTable.js';

const MAX_AREAS = 2 ** 16;

const COUNTRY_NICKNAMES = {
    CD: ['DRC', 'DR Congo', 'Democratic Republic of the Congo'],
    CI: ['Ivory Coast'],
    CZ: ['Czech Republic'],
    GB: ['UK', 'Great Britain', 'Britain'],
    KR: ['Korea'],
    MM: ['Burma'],
    NL: ['Holland', 'The Netherlands'],
    TR: ['Turkey'],
    US: ['USA', 'America', 'United States of America'],
};

function namesOf({ name, otherNames = [], code, parent }) {
    return [name, ...otherNames, ...((parent < 0 && COUNTRY_NICKNAMES[code]) || [])].filter(Boolean);
}

/** The runs of a name's words that hold its rarest one: "Sussex" of West Sussex, but never "West" or "County". */
function tellingRuns(words, wordCounts) {
    const counts = words.map((word) => wordCounts.get(word));
    const rarest = counts.indexOf(Math.min(...counts));
    const runs = [];
    for (let from = 0; from <= rarest; from++) {
        for (let to = rarest + 1; to <= words.length; to++) runs.push(words.slice(from, to));
    }
    return runs;
}

function spellingsOf(area, wordCounts) {
    const names = namesOf(area).map(wordsOf);
    const initials = names[0].length > 1 && area.otherNames ? [initialsOf(names[0])] : [];
    return [
        ...names.map((words) => [words, KEY_KINDS.own]),
        ...names.flatMap((words) => tellingRuns(words, wordCounts)).map((words) => [words, KEY_KINDS.common]),
        ...initials.concat(area.shortForms ?? []).map((form) => [wordsOf(form), KEY_KINDS.rare]),
    ];
}

/**
 * The tables of areas, and each town's index into them. A town's chain is its country, then its region and county where
 * they are known, each as `{ name, code, otherNames?, shortForms? }`.
 */
export function compileAreas(chains) {
    const areas = [];
    const indexes = new Map();
    const areaIndexes = chains.map((chain, town) =>
        chain.reduce((parent, area) => {
            const id = `${parent} ${area.name}`;
            if (!indexes.has(id)) indexes.set(id, areas.push({ ...area, parent, largestTown: town }) - 1);
            return indexes.get(id);
        }, -1),
    );
    if (areas.length > MAX_AREAS) throw new Error(`The towns lie in more than ${MAX_AREAS} areas.`);

    const wordCounts = countWords(areas.flatMap((area) => [...new Set(namesOf(area).flatMap(wordsOf))]));
    const { owners, ...areaKeys } = compileKeys(areas.map((area) => spellingsOf(area, wordCounts)));
    return {
        areaIndexes,
        areas: {
            names: areas.map(({ name }) => name),
            codes: areas.map(({ code }) => code),
            parents: areas.map(({ parent }) => parent),
            largestTowns: areas.map(({ largestTown }) => largestTown),
        },
        areaKeys: { ...areaKeys, keyAreas: owners },
    };
}
