import { metresBetween } from '../../rules/geo.js';
import { kindOf } from '../../rules/kinds.js';
import { TWIN_RADIUS_M, areTwins, hasStreet, splitNames, twinKeys, twinReachM, withFactsOf } from '../places/twins.js';
import { addTo } from '../addTo.js';
import { hashOf } from './hash.js';
import { indexNearby } from './nearby.js';

const SAME_SPOT_M = 50;

function richness(record) {
    const known = Object.values(record).filter((value) => value !== undefined);
    const facts = known.length + record.types.length + hasStreet(record);
    return kindOf(record).isVague ? 1 - 1 / facts : facts;
}

/** The best described first, in the same order in every tile that holds them. */
function ranked(records) {
    return records
        .map((record) => ({ record, score: richness(record) }))
        .sort((a, b) => b.score - a.score || (a.record.providerId < b.record.providerId ? -1 : 1))
        .map(({ record }) => record);
}

// Two mappers can name one zoo quite differently and still link it to the same article.
function shareArticle(a, b) {
    const isOneKind = a.types[0] === b.types[0] || kindOf(b).isVague;
    return a.article && a.article === b.article && isOneKind && !a.chain && metresBetween(a, b) <= twinReachM(a);
}

/** A record shares one of these numbers with any duplicate. `names` are its `splitNames`. */
export function namesakeKeys(record, names) {
    return [hashOf([record.article ?? record.providerId]), ...new Set(twinKeys(names).map(hashOf))];
}

/** For each item that shares a key, searches among its namesakes. So a crowd of other names costs nothing. */
function indexNamesakes(items, keysOf) {
    const byKey = new Map();
    for (const item of items) for (const key of keysOf(item)) addTo(byKey, key, item);
    const searches = new Map();
    for (const namesakes of byKey.values()) {
        if (namesakes.length < 2) continue;
        const search = indexNearby(namesakes);
        for (const item of namesakes) addTo(searches, item, search);
    }
    return searches;
}

/** Those of some drafts that could be merged with another of them. */
export function withNamesakeNear(drafts) {
    const found = new Set();
    for (const [draft, searches] of indexNamesakes(drafts, (each) => each.namesakeKeys)) {
        if (found.has(draft)) continue;
        for (const other of searches.flatMap((search) => search(draft, TWIN_RADIUS_M))) {
            const isInReach = metresBetween(draft, other) <= Math.max(draft.reachM, other.reachM);
            if (other !== draft && isInReach) found.add(draft).add(other);
        }
    }
    return found;
}

/** A place mapped twice is often marked closed or private only once. One that was mapped afresh since has reopened. */
function closes(closure, record) {
    return (
        !(record.updatedYear > closure.updatedYear) &&
        metresBetween(closure, record) <= SAME_SPOT_M &&
        areTwins(closure, record)
    );
}

/** One record for each real place: the best described, with the facts that only its duplicates have. Closures stay. */
export function mergeDuplicates(records) {
    const searches = indexNamesakes(records, (each) => namesakeKeys(each, splitNames(each)));
    const mayMerge = (record) => searches.has(record) && !record.isClosed;
    const merged = records.filter((record) => !mayMerge(record));
    const settled = new Set(records.filter(({ isClosed }) => isClosed));
    for (const record of ranked(records.filter(mayMerge))) {
        if (settled.has(record)) continue;
        settled.add(record);
        const namesakes = searches.get(record).flatMap((search) => search(record, twinReachM(record)));
        const isDuplicate = (other) => !settled.has(other) && (shareArticle(record, other) || areTwins(record, other));
        const duplicates = ranked([...new Set(namesakes)].filter(isDuplicate));
        for (const duplicate of duplicates) settled.add(duplicate);
        const place = duplicates.reduce(withFactsOf, record);
        const isClosed = namesakes.some((other) => other.isClosed && closes(other, record));
        merged.push(isClosed ? { ...place, isClosed } : place);
    }
    return merged;
}
