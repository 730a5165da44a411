import { metresBetween } from '../../rules/geo.js';
import { kindOf } from '../../rules/kinds.js';
import { withoutKindWords } from '../places/twins.js';
import { addTo } from '../addTo.js';
import { hashOf } from './hash.js';
import { indexNearby } from './nearby.js';
import { tileAt } from './tiles.js';

// Nearer than this, namesakes are one house. Further, two places called "Bella Italia" are more likely a coincidence.
const [SAME_HOUSE_M, NAMESAKE_REACH_M] = [100, 25000];
const WITNESSES_A_TILE = 3;
const BRAND_WORDS = 3;
const PASTIME_CHAINS = ['cinema', 'escape_room', 'arcade'];
const HOST = /\/\/(?:www\.)?([^/]*)/;

// A claim is the `key` of a chain, with a `rank` that says how sure and how large the chain is.
const [NAMESAKE, BRAND, WORLD_BRAND] = [0, 1, 2];
const strongestFirst = (a, b) => b.rank - a.rank || (a.key < b.key ? -1 : Number(a.key > b.key)) || a.lat - b.lat;

const isBranded = ({ rank }) => rank >= BRAND;

function areBranches(business, other) {
    const apartM = metresBetween(business, other);
    return apartM < NAMESAKE_REACH_M && (apartM > SAME_HOUSE_M || isBranded(other));
}

const isBusiness = (kind) => kind.isVenue || kind.isShop || PASTIME_CHAINS.includes(kind.id);

/** The key that the branches of a brand share, alike for "Costa" and "Costa Coffee". */
export const chainKey = (words) => withoutKindWords(words).join('') || words.join('');

export function claimOf(record, names) {
    const { chain, types } = record;
    if (!chain) return { key: chainKey(names[0]), rank: NAMESAKE };
    return { key: chain, rank: types.includes('world_chain') ? WORLD_BRAND : BRAND };
}

/**
 * Numbers for what a business would have in common with another branch: a name, a website named after its first word,
 * or a brand. A brand's is negative.
 */
export function marksOf(record, names) {
    const kind = kindOf(record);
    const words = isBusiness(kind) ? withoutKindWords(names[0]) : [];
    if (words.length === 0) return [];
    const marks = names.map(hashOf);
    marks.push(hashOf([kind.id, ':', ...words]));
    const host = record.website?.match(HOST)[1];
    if (words[0].length > 2 && host?.includes(words[0])) marks.push(hashOf([host]));
    if (record.chain) return [...marks, -hashOf([record.chain])];
    // "Pizza Express Euston" starts with a brand. For a venue one word is too little: "Paul's Place" is no branch.
    for (let count = kind.isVenue ? 2 : 1; count <= Math.min(BRAND_WORDS, names[0].length); count++) {
        marks.push(-hashOf(names[0].slice(0, count)));
    }
    return marks;
}

/** A few to speak for each tile, so that thousands of namesakes cost no more each than two. */
function witnessesAmong(businesses) {
    const byTile = new Map();
    return businesses.toSorted(strongestFirst).filter((business) => {
        const tile = tileAt(business);
        const chosen = byTile.get(tile) ?? [];
        const isNewHouse = chosen.every((other) => metresBetween(business, other) > SAME_HOUSE_M);
        const isWitness = chosen.length < WITNESSES_A_TILE && isNewHouse;
        if (isWitness) addTo(byTile, tile, business);
        return isWitness;
    });
}

/** Of businesses that share a mark, each a point with a claim, every `branch` with the strongest `claim` on it. */
export function chainsAmong(businesses, mark) {
    if (businesses.length < 2 || businesses.every(isBranded)) return [];
    const witnesses = mark < 0 ? businesses.filter(isBranded) : businesses;
    if (witnesses.length === 0) return [];
    const witnessesNear = indexNearby(witnessesAmong(witnesses));
    const found = [];
    for (const branch of businesses) {
        if (isBranded(branch)) continue;
        const others = witnessesNear(branch, NAMESAKE_REACH_M).filter((other) => areBranches(branch, other));
        if (others.length > 0) found.push({ branch, claim: [branch, ...others].sort(strongestFirst)[0] });
    }
    return found;
}

/** Puts a record in the chain with the strongest of the `claims` on it. No chain is a Date Night. */
export function joinChain(record, claims) {
    const { rank, key } = claims.sort(strongestFirst)[0];
    record.chain = key;
    record.categories = record.categories.filter((id) => id !== 'date_night');
    if (rank === WORLD_BRAND && !record.types.includes('world_chain')) record.types.push('world_chain');
    // On a branded branch, a link is far more often the brand's than its own.
    if (rank >= BRAND && isBusiness(kindOf(record))) record.notable = undefined;
    return record;
}
