// A query is read as a town's name with its whereabouts around it: as typed, then with typos, then loosely.
import { rowsAsTyped, rowsCorrected, wholeKeys } from './keyLookup.js';
import { KEY_KINDS } from './keys.js';
import { INITIALS_LETTERS, readQueries } from './query.js';
import { MAX_SUGGESTIONS, Shortlist } from './Shortlist.js';
import { CITY_POPULATION, UNKNOWN_WORD, whereaboutsIn } from './whereabouts.js';

// A match is worth its town's prominence times a weight. Each list holds the weights of own, common and rare names.
const EXACT_WEIGHTS = [1, 1 / 20, 1 / 50];
const PREFIX_WEIGHTS = [1, 1 / 200, 1 / 10000];
const CORRECTED_WEIGHTS = [1, 1 / 10, 1 / 20];
// The most that each is worth against a town of that very name: Salem is not Jerusalem.
const NAMESAKE_LIMITS = [Infinity, 40000, 8000];

// Further weights, each with a case of it.
const CHANCE = 1 / 20; // "can", which is Guangzhou's airport
const WHEREABOUTS_FIRST = 1 / 100; // "Berlin Kreuzberg"
const CORRECTED = 1 / 100; // "Lodnon"
const CORRECTED_PREFIX = 1 / 100; // "San Fransi"
const CUT = 1 / 100000; // the Oxford of "Oxford Street, Bath"
const FURTHER_NAME_WORD = 10 * UNKNOWN_WORD; // the Old Town, Maine, of "Edinburgh Old Town"
const LATER_CITY = 100; // the Pittsburgh of "Manchester, Pittsburgh"
const COVERED = 3; // Cambridge by Boston, when only that has places

const CHANCE_LETTERS = 4;
const TWO_TYPOS_WORDS = 3;
const LATER_CITY_POPULATION = 250000;
const ABOVE_ANY_PROMINENCE = 1e12;
const SURE_PROMINENCE = 100000;
const FAR_FETCHED_SCORE = 0.06;

/** Offers each town in some rows of keys, if the words around its name fit it. `scoreOf` turns its worth to a score. */
function offerRows({ gazetteer, shortlist }, { start, exactEnd, end }, fitOf, scoreOf) {
    const { prominences, townKeys } = gazetteer;
    for (let row = start; row < end; row++) {
        const [town, kind, isExact] = [townKeys.keyTowns[row], townKeys.keyKinds[row], row < exactEnd];
        const fullWorth = prominences[town] * (isExact ? EXACT_WEIGHTS : PREFIX_WEIGHTS)[kind];
        if (scoreOf(fullWorth, isExact, kind) <= shortlist.scoreToBeat) continue;
        const worth = fullWorth * fitOf(town);
        shortlist.offer({ town, worth, isExact, score: scoreOf(worth, isExact, kind) });
    }
}

/** How well the words before and after a name fit a town, as a function. It is null when they fit none. */
function fitterAround(fitterOf, query, { from, to }) {
    const fitBefore = fitterOf(0, from);
    const fitAfter = fitBefore && fitterOf(to, query.length);
    return fitAfter && ((town) => fitAfter(town) * fitBefore(town));
}

/** Amid other words, only a whole name in wide use is more than chance. */
function offerKnownNames(search, rows, fitOf, weight) {
    offerRows(search, wholeKeys(rows), fitOf, (worth, _, kind) => (kind === KEY_KINDS.rare ? 0 : worth * weight));
}

/**
 * When the text is a town's own name or initials, every exact match goes to the top, where Rome can pass Roma, Texas. A
 * short and rare name may be chance: "dort" is Dortmund before Dordrecht's nickname.
 */
function scorerOf({ key, to, cuts }, query, exactKinds) {
    const isMeant = cuts === 0 && (key.length <= INITIALS_LETTERS || exactKinds.includes(KEY_KINDS.own));
    return (worth, isExact, kind) => {
        if (!isExact) return kind === KEY_KINDS.rare && to < query.length ? 0 : worth;
        if (kind === KEY_KINDS.rare && key.length <= CHANCE_LETTERS) return worth * CHANCE;
        return isMeant ? Math.min(worth, NAMESAKE_LIMITS[kind]) * ABOVE_ANY_PROMINENCE + worth : worth;
    };
}

function matchAsTyped(search, query) {
    const { keys, keyKinds } = search.gazetteer.townKeys;
    const fitterOf = whereaboutsIn(search.gazetteer, query);
    for (const name of query.phrases) {
        const [rows] = rowsAsTyped(keys, name.key);
        const fitOf = rows && fitterAround(fitterOf, query, name);
        if (!fitOf) continue;
        const scoreOf = scorerOf(name, query, keyKinds.subarray(rows.start, rows.exactEnd));
        if (name.from === 0) offerRows(search, name.mayBeHalfTyped ? rows : wholeKeys(rows), fitOf, scoreOf);
        else offerKnownNames(search, rows, fitOf, WHEREABOUTS_FIRST);
    }
}

/** A country, region or county alone stands for its largest town. */
function matchArea({ gazetteer, shortlist }, query) {
    const { areaKeys, areas, prominences } = gazetteer;
    const whole = query.phrases.find(({ from, to }) => to - from === query.length);
    const [rows] = whole && whole.key.length >= CHANCE_LETTERS ? rowsAsTyped(areaKeys.keys, whole.key) : [];
    if (!rows) return;
    for (let row = rows.start; row < rows.exactEnd; row++) {
        const town = areas.largestTowns[areaKeys.keyAreas[row]];
        const worth = prominences[town] * EXACT_WEIGHTS[KEY_KINDS.common] * EXACT_WEIGHTS[areaKeys.keyKinds[row]];
        shortlist.offer({ town, worth, isExact: false, score: worth });
    }
}

/** A correction has to be worth more than all that matched as typed, and even so it stays under every exact match. */
function matchCorrected(search, query, maxTypos) {
    const { matches } = search.shortlist;
    const floor = Math.max(0, ...matches.map(({ worth }) => worth));
    const ceiling = Math.min(...matches.filter(({ isExact }) => isExact).map(({ score }) => score / COVERED));
    if (floor >= SURE_PROMINENCE) return;

    const { keys } = search.gazetteer.townKeys;
    const fitterOf = whereaboutsIn(search.gazetteer, query, { hasTypos: true });
    for (const name of query.phrases.filter(({ from }) => from === 0)) {
        const fitOf = fitterAround(fitterOf, query, name);
        if (!fitOf) continue;
        const offer = (rows, weight) =>
            offerRows(search, rows, fitOf, (worth, isExact, kind) => {
                const score = worth * weight * (isExact ? CORRECTED_WEIGHTS[kind] : CORRECTED_PREFIX);
                return worth > floor && score > FAR_FETCHED_SCORE ? 1 / (1 / score + 1 / ceiling) : 0;
            });
        for (const rows of rowsAsTyped(keys, name.key)) offer(wholeKeys(rows), 1);
        const isWorthTwo = matches.length === 0 && name.to <= TWO_TYPOS_WORDS;
        for (const rows of rowsCorrected(keys, name.key, isWorthTwo ? maxTypos : 1)) {
            offer(name.to === query.length ? rows : wholeKeys(rows), rows.likelihood * CORRECTED);
        }
    }
}

/** Finds the town in text that also holds what the gazetteer lacks: a street, a district, "city centre". */
function matchLoosely(search, query) {
    const { towns, townKeys } = search.gazetteer;
    const fitterOf = whereaboutsIn(search.gazetteer, query, { isLoose: true });
    for (const { key, from, to, cuts } of query.phrases) {
        const [rows] = rowsAsTyped(townKeys.keys, key);
        if (!rows) continue;
        const fitAfter = fitterOf(to, query.length);
        const lift = (town) => (from > 0 && towns.populations[town] >= LATER_CITY_POPULATION ? LATER_CITY : 1);
        const weight = UNKNOWN_WORD ** from * CUT ** cuts * FURTHER_NAME_WORD ** (to - from - 1);
        offerKnownNames(search, rows, (town) => fitAfter(town) * lift(town), weight);
    }
}

/** The indexes of the towns that some text most likely means, best first. */
export function searchTowns(gazetteer, text, isCovered) {
    const queries = readQueries(text);
    const plainest = queries.at(-1);
    const close = { gazetteer, shortlist: new Shortlist() };
    const loose = { gazetteer, shortlist: new Shortlist() };

    for (const query of queries) matchAsTyped(close, query);
    matchArea(close, plainest);
    const isUnmatched = close.shortlist.matches.length === 0;
    if (isUnmatched) matchLoosely(loose, plainest);
    // Two typos could undo a whole word, and turn "Georgetown DC" into the capital of Guyana.
    const namesCity = loose.shortlist.matches.some(({ worth }) => worth >= CITY_POPULATION);
    matchCorrected(close, plainest, isUnmatched && !namesCity ? 2 : 1);

    const ranked = [close, loose].flatMap(({ shortlist }) =>
        shortlist.matches
            .map(({ town, score }) => ({ town, score: isCovered(town) ? score * COVERED : score }))
            .sort((a, b) => b.score - a.score),
    );
    return [...new Set(ranked.map(({ town }) => town))].slice(0, MAX_SUGGESTIONS);
}
