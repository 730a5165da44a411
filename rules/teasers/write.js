import { lowest, pickWeighted } from '../deck/draw.js';
import { hidesNameOf } from './nameRule.js';
import { SLOT, fillFrame, sourceTiers } from './sources.js';

const QUICK_READ_LENGTH = 44;
const SLOW_READ_CHANCE = 0.25;
const STEM_LENGTH = 5;
const GLUE_WORDS = new Set(['the', 'and', 'for', 'you', 'your', 'with', 'food']);

/** Cut short, so that "loiter" echoes "loitering". */
function keyWords(text) {
    const words = text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
    return words.filter((word) => !GLUE_WORDS.has(word)).map((word) => word.slice(0, STEM_LENGTH));
}

function fromRandomStart(items, random) {
    const start = Math.floor(random() * items.length);
    return [...items.slice(start), ...items.slice(0, start)];
}

/** One teaser from a source, or null when the name or the deck so far rules all of them out. */
function draft({ frames, nouns, weight }, { written, hidesName, echoes, random }) {
    const firstUsable = (texts) => texts.find((text) => !echoes(text) && hidesName(text)) ?? texts.find(hidesName);
    const unused = frames.filter((frame) => !written.some((other) => other.frame === frame));
    const frame = firstUsable(fromRandomStart(unused, random));
    const noun = frame?.includes(SLOT) ? firstUsable(nouns) : '';
    if (frame === undefined || noun === undefined) return null;

    const text = fillFrame(frame, noun);
    if (written.some((other) => other.text === text)) return null;
    return { text, frame, chance: text.length > QUICK_READ_LENGTH ? weight * SLOW_READ_CHANCE : weight };
}

function nextTeaser(place, { category, written, random }) {
    const usedWords = new Set(written.flatMap(({ text }) => keyWords(text)));
    const echoes = (text) => keyWords(text).some((word) => usedWords.has(word));
    const context = { written, hidesName: hidesNameOf(place), echoes, random };
    // The last tier passes any name and holds a whole deck, so this always returns.
    for (const sources of sourceTiers(place, category)) {
        const drafts = sources.map((source) => draft(source, context)).filter(Boolean);
        const freshest = lowest(drafts, ({ text }) => (echoes(text) ? 1 : 0));
        if (freshest.length > 0) return pickWeighted(freshest, ({ chance }) => chance, random);
    }
}

/** One teaser for each of a deck's places, in order. No two share a frame, and few share a word. */
export function writeTeasers({ places, category, random }) {
    const written = [];
    for (const place of places) written.push(nextTeaser(place, { category, written, random }));
    return written.map(({ text }) => text);
}
