export const DECK_SIZE = 8;
export const MIN_DECK_SIZE = 4;
export const AUTO_PICK_MS = 5000;

// Slots 0–3 are the quarter-finals, 4 and 5 the semi-finals, and 6 the final.
const OPENING_SEEDS = [
    [1, 8],
    [2, 7],
    [3, 6],
    [4, 5],
];
const LATER_ROUNDS = [2, 2, 3];
export const FINAL_INDEX = 6;

// Where each slot's winner goes. Seeds 1 and 2 can meet only in the final.
const NEXT_SLOT = [
    [4, 'aId'],
    [5, 'aId'],
    [5, 'bId'],
    [4, 'bId'],
    [6, 'aId'],
    [6, 'bId'],
];

/** For two seeds of a full bracket, when every pick is a toss-up. */
export function chanceOfMeeting(seed, otherSeed) {
    const [slot, otherSlot] = [seed, otherSeed].map((one) => OPENING_SEEDS.findIndex((seeds) => seeds.includes(one)));
    if (slot === otherSlot) return 1;
    return NEXT_SLOT[slot][0] === NEXT_SLOT[otherSlot][0] ? 1 / 4 : 1 / 16;
}

function openMatchup(round, aId = null, bId = null) {
    return { round, aId, bId, pickedId: null, decisionMs: null, auto: false, reaction: null, bye: false };
}

/** Records `outcome` (at least a `pickedId`) in a slot, and moves that card on. */
export function settleMatchup(matchups, index, outcome) {
    const [nextIndex, side] = NEXT_SLOT[index] ?? [];
    return matchups.map((matchup, at) => {
        if (at === index) return { ...matchup, ...outcome };
        return at === nextIndex ? { ...matchup, [side]: outcome.pickedId } : matchup;
    });
}

/** Always seven slots. With fewer than eight cards, the top seeds' slots are byes that are already settled. */
export function createMatchups(cards) {
    const idOf = (seed) => cards.find((card) => card.seed === seed)?.placeId ?? null;
    const openers = OPENING_SEEDS.map(([a, b]) => openMatchup(1, idOf(a), idOf(b)));
    return openers.reduce(
        (matchups, { aId, bId }, index) =>
            bId === null ? settleMatchup(matchups, index, { pickedId: aId, bye: true }) : matchups,
        [...openers, ...LATER_ROUNDS.map((round) => openMatchup(round))],
    );
}

/** The slot to play next, or -1 once there is a winner. */
export function currentIndex(matchups) {
    return matchups.findIndex((matchup) => matchup.pickedId === null);
}

/** The nearer of a matchup's two cards, which takes ties and timeouts. */
export function lowerSeedId(cards, { aId, bId }) {
    const seedOf = (id) => cards.find((card) => card.placeId === id).seed;
    return seedOf(aId) < seedOf(bId) ? aId : bId;
}

export function cardIdOn(side, { aId, bId }) {
    return side === 'a' ? aId : bId;
}

export function withoutByes(matchups) {
    return matchups.filter((matchup) => !matchup.bye);
}

export function winnerId(matchups) {
    return matchups[FINAL_INDEX].pickedId;
}

export function loserId({ aId, bId, pickedId }) {
    return pickedId === aId ? bId : aId;
}
