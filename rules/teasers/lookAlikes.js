// Which of its angles (leads.js) each card takes, so that a glance tells the cards of a deck apart.
import { lowest } from '../deck/draw.js';

/** Synonyms share their first picture, and tell nothing apart. Nor does "Bar" beside "Wine bar". */
const lookAlike = (a, b) => a.emoji[0] === b.emoji[0] || a.words.includes(b.words) || b.words.includes(a.words);

const [ALIKE, SAME_FACT, SAME_LEAD] = [1, 2, 3];
const WEAK = 1;

function clashOf(a, b) {
    if (!lookAlike(a, b)) return 0;
    if (a.lead === b.lead) return SAME_LEAD;
    return a.fact && a.fact.id === b.fact?.id ? SAME_FACT : ALIKE;
}

const costBeside = (others, angle) =>
    others.reduce((worst, other) => Math.max(worst, clashOf(angle, other)), 0) + (angle.isWeak ? WEAK : 0);

/** An angle for each draft. Those with the least choice choose first. */
export function chooseAngles(drafts) {
    const choices = drafts.map(({ angles }, at) => ({
        at,
        angles,
        strong: angles.filter(({ isWeak }) => !isWeak).length,
    }));
    const chosen = [];
    for (const { at, angles } of choices.sort((a, b) => a.strong - b.strong || a.angles.length - b.angles.length)) {
        [chosen[at]] = lowest(angles, (angle) => costBeside(chosen, angle));
    }
    return chosen;
}

/** How much these drafts' cards would blur together. It is 0 when a glance tells them all apart. */
export function blurOf(drafts) {
    return chooseAngles(drafts).reduce((sum, angle, at, angles) => sum + costBeside(angles.slice(0, at), angle), 0);
}
