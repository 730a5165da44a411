import { DECK_SIZE } from '../bracket.js';
import { varietyOf } from '../kinds.js';
import { blurOf } from '../teasers/lookAlikes.js';
import { contendersAmong, isResting } from './candidates.js';
import { pickWeighted } from './draw.js';
import { WAYS, dullMatchupsOf, likenessOf } from './likeness.js';

const MAX_OF_A_VARIETY = 2;
// The longest rested keep this share of their appeal, the next longest this share of that, and so on.
const RESTING = 0.0015;
// Each step of blur (lookAlikes.js) that a card would add to its deck multiplies its chance by this much.
const BLUR = 0.1;
// Echoes count a little in who contends, or one rich family would keep all others out.
const ECHO_IN_CONTENDING = 0.2;
const REDRAWS = 10;
const TOLERABLE_DULLNESS = 0.4;

function entriesOf(candidates) {
    const restingSince = ({ wonAt, dealtAt }) => wonAt || dealtAt;
    const queue = [...new Set(candidates.filter(isResting).map(restingSince))].sort((a, b) => a - b);
    return candidates.map((candidate) => ({
        candidate,
        appeal: candidate.appeal * RESTING ** (queue.indexOf(restingSince(candidate)) + 1),
        variety: varietyOf(candidate.place),
        likeness: likenessOf(candidate.place),
        echo: 1,
        blur: 0,
    }));
}

/** Makes the others less likely for a card that joins the deck (`times` 1), or undoes that for one that leaves (-1). */
function echo(entries, { likeness }, times) {
    for (const way in WAYS) {
        if (!likeness[way]) continue;
        const factor = WAYS[way].echo ** times;
        for (const entry of entries) if (entry.likeness[way] === likeness[way]) entry.echo *= factor;
    }
}

/** One more entry for a deck, from the first pool that has any left. */
function drawBeside(chosen, pools, { category, draftOf, random }) {
    const left = pools.map((pool) => pool.filter((entry) => !chosen.includes(entry))).find((pool) => pool.length > 0);
    const contenders = contendersAmong(
        left,
        { needed: DECK_SIZE - chosen.length, category },
        (entry) => entry.appeal * entry.echo ** ECHO_IN_CONTENDING,
    );
    const full = chosen
        .map(({ variety }) => variety)
        .filter((one, _at, all) => all.filter((other) => other === one).length >= MAX_OF_A_VARIETY);
    const varied = contenders.filter(({ variety }) => !full.includes(variety));
    const drafts = chosen.map(({ draft }) => draft);
    const blurSoFar = blurOf(drafts);
    const chanceOf = (entry) => entry.appeal * entry.candidate.nearness * entry.echo * BLUR ** entry.blur;
    // Drafting is the costly part of a deal, so a look-alike is found out only once drawn, and is then put back.
    for (;;) {
        const pick = pickWeighted(varied.length > 0 ? varied : contenders, chanceOf, random);
        pick.draft ??= draftOf(pick.candidate.place);
        const blur = blurOf([...drafts, pick.draft]) - blurSoFar;
        if (blur <= pick.blur) return pick;
        pick.blur = blur;
    }
}

const bySeed = (entries) => [...entries].sort((a, b) => a.candidate.distanceM - b.candidate.distanceM);
const dullMatchupsIn = (deck) => dullMatchupsOf(deck.map(({ likeness }) => likeness));
const sumOf = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/**
 * Draws a deck of candidates by their score, nearest first, each with the `draft` that `draftOf(place)` gives. It
 * favours the least alike, and a later pool only fills what the earlier leave.
 */
export function chooseCandidates(candidatePools, dealer) {
    const pools = candidatePools.map(entriesOf);
    const entries = pools.flat();
    let deck = [];
    while (deck.length < Math.min(DECK_SIZE, entries.length)) {
        const pick = drawBeside(deck, pools, dealer);
        echo(entries, pick, 1);
        deck = bySeed([...deck, pick]);
    }

    // Seeds follow distance, so only another card can keep two that are alike from meeting.
    for (let redraw = 0; redraw < REDRAWS && entries.length > DECK_SIZE; redraw += 1) {
        const dullness = dullMatchupsIn(deck);
        if (sumOf(dullness) <= TOLERABLE_DULLNESS) break;
        const out = pickWeighted(deck, (entry) => dullness[deck.indexOf(entry)], dealer.random);
        const rest = deck.filter((entry) => entry !== out);
        echo(entries, out, -1);
        const drawn = drawBeside(rest, pools, dealer);
        const pick = sumOf(dullMatchupsIn(bySeed([...rest, drawn]))) < sumOf(dullness) ? drawn : out;
        echo(entries, pick, 1);
        deck = bySeed([...rest, pick]);
    }
    return deck.map(({ candidate, draft }) => ({ ...candidate, draft }));
}
