import { teaserOf } from '../card.js';
import { factsOf } from '../facts.js';
import { kindOf } from '../kinds.js';
import { localHour, partOfDay } from '../moment.js';
import { isSolemn } from '../solemn.js';
import { closingFacts } from './closingTime.js';
import { CATEGORY_HOOKS, QUIET_HOOKS, TICKET_HOOKS } from './fallbacks.js';
import { chooseHooks } from './hooks.js';
import { chooseLeads } from './leads.js';
import { hidesNameOf } from './nameRule.js';

const MEMORIAL_PICTURES = ['🕊️', '🕯️', '🥀'];

/** The hooks that state no fact. A show's is all that its card says, since the ticket matters more than any fact. */
function plainHooksOf(place, category) {
    if (kindOf(place).needsTicket) return TICKET_HOOKS;
    return isSolemn(place) ? QUIET_HOOKS : CATEGORY_HOOKS[category];
}

function draftOf(place, category, nowMs) {
    const part = partOfDay(localHour(place, nowMs));
    const facts = kindOf(place).needsTicket ? [] : [...factsOf(place), ...closingFacts(place, nowMs)];
    return {
        place,
        facts: facts.filter(({ suits }) => !suits || suits.includes(part)),
        plainHooks: plainHooksOf(place, category),
        isSolemn: isSolemn(place),
        hidesName: hidesNameOf(place),
    };
}

/** The pictures that show what a card says, the best first. */
function picturesOf({ place, isSolemn: isQuiet }, angle) {
    const { emoji, isArtwork, isVague } = kindOf(place);
    if (!isQuiet) return angle.emoji ?? emoji;
    return isArtwork || isVague ? MEMORIAL_PICTURES : emoji;
}

/** One picture from each list. Those with the least choice choose first, so that few cards share one. */
function choosePictures(lists) {
    const chosen = [];
    for (const [at, pictures] of [...lists.entries()].sort(([, a], [, b]) => a.length - b.length)) {
        chosen[at] = pictures.find((picture) => !chosen.includes(picture)) ?? pictures[0];
    }
    return chosen;
}

/** The `{ teaser, lead, emoji, fact }` of each of a deck's places, in order. */
export function writeTeasers({ places, category, nowMs, random }) {
    const drafts = places.map((place) => draftOf(place, category, nowMs));
    const angles = chooseLeads(drafts, category);
    const hooks = chooseHooks(drafts, angles, random);
    const pictures = choosePictures(drafts.map((draft, at) => picturesOf(draft, angles[at])));
    return angles.map(({ lead }, at) => ({
        teaser: teaserOf(lead, hooks[at].hook),
        lead,
        emoji: pictures[at],
        fact: hooks[at].fact?.id ?? null,
    }));
}
