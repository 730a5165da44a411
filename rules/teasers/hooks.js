// What a card says about why this one.
import { DECK_SIZE } from '../bracket.js';
import { teaserOf } from '../card.js';
import { lowest, pickWeighted } from '../deck/draw.js';
import { kindOf } from '../kinds.js';
import { TEASER_MAX } from '../shapes.js';
import { LAST_HOOK } from './fallbacks.js';

const MAX_WORDS = 8;
const MAX_USES = 3;
const TELLING_WORD = /\p{L}{4,}/gu;
const TRUE_OF_EVERY_PART = ['hours', 'lit', 'by_station'];
// Each card that states a kind of fact makes it this much less telling on the next.
const ECHO = 0.5;
// A hook that repeats another card's lead blurs the two.
const LEADS_ELSEWHERE = 0.1;

/** "with a lake and a café" */
function pairedHooks(fact, facts) {
    const other = fact.item && facts.find(({ item }) => item && item !== fact.item);
    return other ? [`with ${fact.item} and ${other.item}`] : [];
}

/** Whether a card's lead or picture already says a fact. */
function isSaid({ id, cuisine, label, modifiers, leads }, angle, kind) {
    if (id === angle.fact?.id || [angle, kind].some(({ emoji }) => emoji[0] === cuisine?.emoji[0])) return true;
    const words = [label, cuisine?.label, modifiers, leads].join().toLowerCase().match(TELLING_WORD) ?? [];
    return words.some((word) => angle.lead.toLowerCase().includes(word));
}

/** The facts that a card can state beside its lead, each with the `texts` that fit. */
function statable({ place, facts, isSolemn }, angle, fits, leadsElsewhere) {
    // A park's size or age is not its fountain's.
    const holds = ({ id, item }) => !angle.isPart || item || TRUE_OF_EVERY_PART.includes(id);
    const unsaid = facts.filter((fact) => !isSaid(fact, angle, kindOf(place)) && holds(fact));
    const pairable = unsaid.filter((fact) => !leadsElsewhere(fact));
    return unsaid
        .map((fact) => {
            const texts = [...pairedHooks(fact, pairable), ...(isSolemn ? [] : fact.quips), ...fact.hooks];
            return { ...fact, texts: texts.filter(fits) };
        })
        .filter(({ texts }) => texts.length > 0);
}

/**
 * A `{ hook, fact }` for each draft and its angle, which come by seed. Places with the fewest facts choose first, and
 * none states what its rival in the first round does.
 */
export function chooseHooks(drafts, angles, random) {
    const leadsElsewhere = ({ id }) => angles.some(({ fact }) => fact?.id === id);
    const options = drafts.map((draft, at) => {
        function fits(hook) {
            const teaser = teaserOf(angles[at].lead, hook);
            return teaser.split(' ').length <= MAX_WORDS && teaser.length <= TEASER_MAX && draft.hidesName(hook);
        }
        return { at, fits, facts: statable(draft, angles[at], fits, leadsElsewhere) };
    });

    const chosen = [];
    const usesOf = ({ id }) => chosen.filter(({ fact }) => fact?.id === id).length;
    const interestOf = (fact) => fact.interest * ECHO ** usesOf(fact) * (leadsElsewhere(fact) ? LEADS_ELSEWHERE : 1);
    for (const { at, fits, facts } of options.sort((a, b) => a.facts.length - b.facts.length)) {
        const { lead } = angles[at];
        const isNew = (hook) => !chosen.some((other) => other.lead === lead && other.hook === hook);
        const rival = DECK_SIZE - 1 - at;
        const isRivals = ({ id }) => id === chosen[rival]?.fact?.id || id === angles[rival]?.fact?.id;
        const allowed = facts.filter((fact) => usesOf(fact) < MAX_USES && !isRivals(fact) && fact.texts.some(isNew));
        const [fact] = lowest(allowed, (each) => -interestOf(each));
        const texts = (fact?.texts ?? drafts[at].plainHooks.filter(fits)).filter(isNew);
        const freshest = lowest(texts, (text) => chosen.filter(({ hook }) => hook === text).length);
        // A fact's wordings come best first.
        const weightOf = (text) => (fact ? ECHO ** freshest.indexOf(text) : 1);
        chosen[at] = { lead, fact, hook: pickWeighted(freshest, weightOf, random) ?? LAST_HOOK };
    }
    return chosen;
}
