// What a deck's words promise, judged from the text and the names alone. None of it uses the dealer's own tests, so
// that a mistake in one shows up in the other.
import { fold } from '../../rules/text.js';

const wordsOf = (text) => fold(text).match(/\p{L}{3,}/gu) ?? [];
const withPlurals = (word) => [word, `${word}s`, word.replace(/(?<=[sxzo]|[cs]h)$/, 'es'), word.replace(/y$/, 'ies')];
const wordCount = (text) => text.split(/\s+/).length;

function leaksName(teaser, { name, nameEn }) {
    const said = wordsOf(teaser);
    return wordsOf(`${name} ${nameEn ?? ''}`).some((secret) =>
        said.some((word) => withPlurals(secret).includes(word) || withPlurals(word).includes(secret)),
    );
}

const CHECKS = {
    'a name leak': ({ teaser }, place) => leaksName(teaser, place),
    'a teaser over 70 characters or eight words': ({ teaser }) => teaser.length > 70 || wordCount(teaser) > 8,
    'a lead that is over three words, or not first': ({ teaser, lead }) =>
        wordCount(lead) > 3 || !teaser.startsWith(lead),
    'one kind of fact over three times': ({ fact }, _place, cards) =>
        fact !== null && cards.filter((other) => other.fact === fact).length > 3,
};

export function wordingBreaches({ cards, places }) {
    return Object.keys(CHECKS).filter((breach) => cards.some((card, at) => CHECKS[breach](card, places[at], cards)));
}
