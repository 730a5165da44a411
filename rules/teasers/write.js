import { teaserOf } from '../card.js';
import { factsOf } from '../facts.js';
import { kindOf } from '../kinds.js';
import { momentAt } from '../moment.js';
import { isSolemn } from '../solemn.js';
import { closingFacts } from './closingTime.js';
import { CATEGORY_HOOKS, QUIET_HOOKS, TICKET_HOOKS } from './fallbacks.js';
import { chooseHooks } from './hooks.js';
import { anglesOf } from './leads.js';
import { chooseAngles } from './lookAlikes.js';
import { hidesNameOf } from './nameRule.js';

const MEMORIAL_PICTURES = ['🕊️', '🕯️', '🥀'];

/** The hooks that state no fact. A show's is all that its card says, since the ticket matters more than any fact. */
function plainHooksOf(place, category) {
    if (kindOf(place).needsTicket) return TICKET_HOOKS;
    return isSolemn(place) ? QUIET_HOOKS : CATEGORY_HOOKS[category];
}

/** All that a place's card could say, before the rest of its deck is known. */
export function draftOf(place, category, nowMs) {
    const moment = momentAt(place, nowMs);
    const draft = {
        place,
        category,
        part: moment.part,
        facts: kindOf(place).needsTicket ? [] : [...factsOf(place, moment), ...closingFacts(place, nowMs)],
        plainHooks: plainHooksOf(place, category),
        isSolemn: isSolemn(place),
        hidesName: hidesNameOf(place),
    };
    return { ...draft, angles: anglesOf(draft) };
}

/** The pictures that show what a card says, the best first. */
function picturesOf({ place, isSolemn: isQuiet }, { emoji }) {
    const { isArtwork, isVague } = kindOf(place);
    return isQuiet && (isArtwork || isVague) && !place.knownFor?.emoji ? MEMORIAL_PICTURES : emoji;
}

/** One picture from each list. Those with the least choice choose first, so that few cards share one. */
function choosePictures(lists) {
    const chosen = [];
    for (const [at, pictures] of [...lists.entries()].sort(([, a], [, b]) => a.length - b.length)) {
        chosen[at] = pictures.find((picture) => !chosen.includes(picture)) ?? pictures[0];
    }
    return chosen;
}

/** The landmark that a place stands by may be another card, whose name must stay hidden. */
function withoutDealtLandmarks(drafts) {
    const names = drafts.map(({ place }) => place.nameEn ?? place.name);
    return drafts.map((draft) =>
        names.includes(draft.place.landmark)
            ? { ...draft, facts: draft.facts.filter(({ id }) => id !== 'by_landmark') }
            : draft,
    );
}

/** The `{ teaser, lead, emoji, fact }` of each of a deck's drafts, in order. */
export function writeTeasers(drafts, random) {
    const angles = chooseAngles(drafts);
    const hooks = chooseHooks(withoutDealtLandmarks(drafts), angles, random);
    const pictures = choosePictures(drafts.map((draft, at) => picturesOf(draft, angles[at])));
    return angles.map(({ lead }, at) => ({
        teaser: teaserOf(lead, hooks[at].hook),
        lead,
        emoji: pictures[at],
        fact: hooks[at].fact?.id ?? null,
    }));
}
