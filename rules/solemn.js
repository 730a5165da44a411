import { kindOf } from './kinds.js';
import { fold } from './text.js';

const SOLEMN_WORDS = [
    /memori|rememb|holocaust|shoah|genocid|slave|victim|terror|massacre|martyr|resistance|liberation|\bwar\b/,
    /cemeter|burial|churchyard|graveyard|\b(grave|tomb|crypt)s?\b|mausole|catacomb|ossuar|jewish|judisch|ebraic/,
    /gedenk|mahnmal|opfer|\bstasi|liberazione|deporta|internment|мемориал|памят|блокад|жертв|кладбищ|慰霊|墓/,
    /9\/11|\bsept\w*\.? 11|\b11\w*\.? (of |de )?se[pt]t/,
];

/** A museum, park or sculpture can be a memorial with no tag to say so. This is tried on its folded name. */
const SOLEMN_NAME = new RegExp(SOLEMN_WORDS.map(({ source }) => source).join('|'));

export function isSolemn(place) {
    const kind = kindOf(place);
    if (kind.isSolemn || place.types.includes('solemn')) return true;
    return !kind.isVenue && SOLEMN_NAME.test(fold(`${place.name} ${place.nameEn ?? ''}`));
}
