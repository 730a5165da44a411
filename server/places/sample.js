import { MIN_DECK_SIZE } from '../../rules/bracket.js';
import { isDealable, statusAt } from '../../rules/hours.js';
import Urn from './Urn.js';

const SAMPLE_SIZE = 60;
// Once this many of one variety are drawn, another is half as likely as it was.
const PLENTY_OF_ONE_VARIETY = 4;

const urn = new Urn();

function pickOf({ tiles, tileIndexes, rows }, match, nowMs) {
    const tile = tiles[tileIndexes[match]];
    return { match, tile, row: rows[match], spans: tile.spansAt(rows[match], nowMs) };
}

/** A test that passes the picks which a phone could deal together: none shut or closing, and one branch of a chain. */
function dealableTogether(nowMs) {
    const chains = new Set();
    return ({ tile, row, spans }) => {
        const chain = tile.chainAt(row);
        if (chains.has(chain) || (spans && !isDealable(statusAt(spans, nowMs)))) return false;
        if (chain) chains.add(chain);
        return true;
    };
}

function drawDealable(matches, nowMs, random) {
    const { count, tiles, tileIndexes, rows, scores } = matches;
    urn.refill(scores.subarray(0, count));

    const picks = [];
    const canJoin = dealableTogether(nowMs);
    const drawnOf = new Map();
    while (picks.length < SAMPLE_SIZE && !urn.isEmpty) {
        const match = urn.draw(random);
        const { variety } = tiles[tileIndexes[match]].profileAt(rows[match]);
        const drawn = drawnOf.get(variety) ?? 0;
        if (random() * (1 + drawn / PLENTY_OF_ONE_VARIETY) >= 1) continue;

        urn.remove(match);
        const pick = pickOf(matches, match, nowMs);
        if (!canJoin(pick)) continue;
        picks.push(pick);
        drawnOf.set(variety, drawn + 1);
    }
    return picks;
}

/**
 * Up to 60 of the matches (matches.js), each as `{ tile, row, spans }`. Those that a phone can deal come first. Shut
 * places and further branches of a chain only make up the number.
 */
export function drawSample(matches, nowMs, random) {
    const picks = matches.count > SAMPLE_SIZE ? drawDealable(matches, nowMs, random) : [];
    if (picks.length === SAMPLE_SIZE) return picks;

    const drawn = new Set(picks.map(({ match }) => match));
    const first = Math.floor(random() * matches.count);
    for (let step = 0; step < matches.count && picks.length < SAMPLE_SIZE; step += 1) {
        const match = (first + step) % matches.count;
        if (!drawn.has(match)) picks.push(pickOf(matches, match, nowMs));
    }
    return picks;
}

/** Whether a phone could deal a game from those of the matches that `counts(pick)` passes. */
export function holdsDeck(matches, nowMs, counts = () => true) {
    const canJoin = dealableTogether(nowMs);
    let found = 0;
    for (let match = 0; match < matches.count && found < MIN_DECK_SIZE; match += 1) {
        const pick = matches.scores[match] > 0 && pickOf(matches, match, nowMs);
        if (pick && counts(pick) && canJoin(pick)) found += 1;
    }
    return found === MIN_DECK_SIZE;
}
