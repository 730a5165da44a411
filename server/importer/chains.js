import { metresBetween } from '../../rules/geo.js';
import { kindOf } from '../../rules/kinds.js';
import { namesOf, withoutKindWords } from '../places/twins.js';
import { addTo } from '../addTo.js';
import { indexNearby } from './nearby.js';
import { tileAt } from './tiles.js';

// Nearer than this, namesakes are one house. Further, two places called "Bella Italia" are more likely a coincidence.
const [SAME_HOUSE_M, NAMESAKE_REACH_M] = [100, 25000];
const WITNESSES_A_TILE = 3;
const BRAND_WORDS = 3;
const PASTIME_CHAINS = ['cinema', 'escape_room', 'arcade'];
const BRAND_MARK = 'brand:';

// A claim is the `key` of a chain, with a `rank` that says how sure and how large the chain is.
const [NAMESAKE, BRAND, WORLD_BRAND] = [0, 1, 2];
const strongestFirst = (a, b) => b.rank - a.rank || (a.key < b.key ? -1 : Number(a.key > b.key)) || a.lat - b.lat;

const isBusiness = (kind) => kind.isVenue || kind.isShop || PASTIME_CHAINS.includes(kind.id);

/** The key that the branches of a brand share, alike for "Costa" and "Costa Coffee". */
export const chainKey = (words) => withoutKindWords(words).join('') || words.join('');

export function claimOf(record) {
    const { chain, types } = record;
    if (!chain) return { key: chainKey(namesOf(record)[0]), rank: NAMESAKE };
    return { key: chain, rank: types.includes('world_chain') ? WORLD_BRAND : BRAND };
}

/** "Pizza Express Euston" starts with a brand. For a venue one word is too little: "Paul's Place" is no branch. */
function leadingBrands(words, kind) {
    const leads = words.slice(0, BRAND_WORDS).map((_, at) => words.slice(0, at + 1).join(''));
    return kind.isVenue ? leads.slice(1) : leads;
}

/**
 * What a business would have in common with another branch: a name, a brand, or a website named after its first word.
 */
export function marksOf(record) {
    if (!isBusiness(kindOf(record))) return [];
    const { chain, website } = record;
    const [allWords, latinWords] = namesOf(record);
    const words = withoutKindWords(allWords);
    if (words.length === 0) return [];
    const host = website?.split('/')[2].replace(/^www\./, '');
    return [
        allWords.join(''),
        latinWords?.join(''),
        `${record.types[0]}:${words.join('')}`,
        words[0].length > 2 && host?.includes(words[0]) && host,
        ...(chain ? [chain] : leadingBrands(words, kindOf(record))).map((key) => BRAND_MARK + key),
    ].filter(Boolean);
}

export const isBrandMark = (mark) => mark.startsWith(BRAND_MARK);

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

/**
 * Of businesses that share a mark, each a point with a claim, `[business, claim]` for those that it shows to be
 * branches.
 */
export function* chainsAmong(businesses, isBrand) {
    if (businesses.every(({ rank }) => rank >= BRAND)) return;
    const witnesses = isBrand ? businesses.filter(({ rank }) => rank >= BRAND) : businesses;
    if (witnesses.length === 0) return;
    const witnessesNear = indexNearby(witnessesAmong(witnesses));
    for (const business of businesses) {
        if (business.rank >= BRAND) continue;
        const isBranch = (other) => {
            const apartM = metresBetween(business, other);
            return apartM < NAMESAKE_REACH_M && (apartM > SAME_HOUSE_M || other.rank >= BRAND);
        };
        const branches = witnessesNear(business, NAMESAKE_REACH_M).filter(isBranch);
        if (branches.length > 0) yield [business, [business, ...branches].sort(strongestFirst)[0]];
    }
}

/** A record in its own chain, or in the strongest of the `claims` on it. No chain is a Date Night. */
export function asBranch(record, claims) {
    const claim = record.chain ? claimOf(record) : claims?.sort(strongestFirst)[0];
    if (!claim) return record;
    return {
        ...record,
        chain: claim.key,
        types: claim.rank === WORLD_BRAND ? [...new Set([...record.types, 'world_chain'])] : record.types,
        categories: record.categories.filter((id) => id !== 'date_night'),
        // On a branded branch, a link is far more often the brand's than its own.
        notable: claim.rank >= BRAND && isBusiness(kindOf(record)) ? undefined : record.notable,
    };
}
