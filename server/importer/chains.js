import { metresBetween } from '../../rules/geo.js';
import { KINDS } from '../../rules/kinds.js';
import { nameWords, ownWords } from '../places/twins.js';
import { isKnownBrand } from './brands/knownBrands.js';

// Further apart than this, two places called "Bella Italia" are more likely a coincidence.
const NAMESAKE_REACH_M = 25000;
const BRANCH_NAME = /\s\S+[^本商飯書茶理]店$/;
const BRANCH_PAGE = /\/(locations?|stores|branches|filialen?|standorte?)[/.]/i;
const BUSINESS_KINDS = /_shop$|^(bookshop|cinema|escape_room|arcade)$/;

const wholeKey = (name) => nameWords(name).join('');
const isBusiness = ({ types: [kind] }) => KINDS[kind].isVenue || BUSINESS_KINDS.test(kind);

/** The key that the branches of a brand share, alike for "Costa" and "Costa Coffee". */
const chainKey = (brand) => ownWords(brand).join('') || wholeKey(brand);

/** The key of the chain that a place's own tags put it in: by a brand, or a branch's name or web page. */
export function declaredChain(tags, kind, country) {
    const isBranch =
        tags.brand ||
        tags['brand:wikidata'] ||
        tags.branch ||
        (KINDS[kind].isVenue && isKnownBrand(tags.name, country)) ||
        BRANCH_NAME.test(tags.name) ||
        BRANCH_PAGE.test(tags.website);
    return isBranch ? chainKey(tags.brand ?? tags.name.replace(BRANCH_NAME, '')) : undefined;
}

/** What a place would have in common with another branch: a name, or a website named after its first words. */
function marksOf({ name, nameEn, types: [kind], website }) {
    const words = ownWords(name);
    if (words.length === 0) return [];
    const host = website && new URL(website).hostname.replace(/^www\./, '');
    return [
        wholeKey(name),
        nameEn && wholeKey(nameEn),
        `${kind}:${words.join('')}`,
        words[0].length > 2 && host?.includes(words[0]) && host,
    ].filter(Boolean);
}

/** "Pizza Express Euston" starts with a brand. For a venue one word is too little: "Paul's Place" is no branch. */
function leadingBrand({ name, types: [kind] }, brands) {
    const words = ownWords(name);
    return words
        .map((_, at) => words.slice(0, at + 1).join(''))
        .find((key, at) => brands.has(key) && (at > 0 || !KINDS[kind].isVenue));
}

function groupByMark(records) {
    const groups = new Map();
    for (const record of records) {
        for (const mark of new Set(marksOf(record))) {
            if (groups.has(mark)) groups.get(mark).push(record);
            else groups.set(mark, [record]);
        }
    }
    return [...groups.values()].filter((group) => group.length > 1);
}

/** Gives a `chain` to the branches that no brand tag marked, and takes every chain out of Date Night. */
export function markChains(records) {
    const businesses = records.filter(isBusiness);
    const brands = new Set(businesses.map(({ chain }) => chain).filter(Boolean));
    for (const record of businesses) record.chain ??= leadingBrand(record, brands);

    for (const group of groupByMark(businesses)) {
        const key = group.find(({ chain }) => chain)?.chain ?? chainKey(group[0].name);
        const hasNeighbour = (one) =>
            group.some((other) => other !== one && metresBetween(one, other) < NAMESAKE_REACH_M);
        for (const record of group) if (!record.chain && (brands.has(key) || hasNeighbour(record))) record.chain = key;
    }

    // On a branded branch, a link is far more often the brand's than its own.
    for (const record of businesses) if (brands.has(record.chain)) record.notable = undefined;
    for (const record of records)
        if (record.chain) record.categories = record.categories.filter((id) => id !== 'date_night');
    return records.filter(({ categories }) => categories.length > 0);
}
