// What a place's page says of it, given an entrant (gameSummary.js) and the view of its game (hooks/useGameView.js).
import { factsOf, labelOf } from '../rules/facts.js';
import { entryOf, kindOf } from '../rules/kinds.js';
import { localHour, partOfDay } from '../rules/moment.js';
import { isSolemn } from '../rules/solemn.js';
import { journeyTo } from './distanceWords.js';
import { capitalised } from './format.js';
import { openingWords } from './openingWords.js';

const FACTS_LISTED = 4;
// What sets the scene where no fact does.
const WALKS = [
    { withinMinutes: 6, scene: 'a few minutes away' },
    { withinMinutes: 15, scene: 'a short walk away' },
];

// One place can be both a pub and a restaurant.
const CAME_FOR = { feed_me: 'meal', night_moves: 'drink' };

const PARTS = {
    morning: { meal: 'Breakfast', other: 'A morning' },
    lunch: { meal: 'Lunch', other: 'A midday' },
    afternoon: { meal: 'An afternoon bite', other: 'An afternoon' },
    evening: { meal: 'Dinner', other: 'An evening' },
    late: { meal: 'A late supper', other: 'A late-night' },
};

/** "Dinner for two", "A morning stroll". */
function outingOf(place, category, part) {
    const usual = kindOf(place).outing;
    const outing = (['meal', 'drink'].includes(usual) && CAME_FOR[category]) || usual;
    const words = outing === 'meal' ? PARTS[part].meal : `${PARTS[part].other} ${isSolemn(place) ? 'visit' : outing}`;
    return category === 'date_night' ? `${words} for two` : words;
}

function knownForLine(place) {
    const { lead, hook } = place.knownFor;
    return [lead ?? entryOf(place).leads[0], hook].filter(Boolean).join(': ');
}

function walkSceneOf(entrant, view) {
    const { by, minutes } = journeyTo(entrant, view) ?? {};
    return WALKS.find(({ withinMinutes }) => by === 'foot' && minutes <= withinMinutes);
}

/**
 * The `headline` says why to go: what the place is known for, or else the outing that it makes now, as in "An evening
 * stroll by the canal". A shut place makes none. The `details` say what it is, and its other facts.
 */
export default function placeWords(entrant, view) {
    const { place, card } = entrant;
    const part = partOfDay(localHour(place, view.nowMs));
    const facts = factsOf(place, part);
    const knownFor = place.knownFor ? knownForLine(place) : null;
    const isShut = ['closed', 'likelyShut'].includes(openingWords(entrant, view.nowMs)?.status);
    const invites = !knownFor && !view.isPast && !isShut;
    const setting = invites && (facts.find(({ scene }) => scene) ?? walkSceneOf(entrant, view));
    const labels = facts.filter((fact) => fact.label && fact !== setting).map(({ label }) => label);
    // An old game kept no kind, so its teaser has to say what the place is.
    const kind = place.types.length > 0 ? labelOf(place) : card.teaser;

    return {
        headline: setting ? `${outingOf(place, view.game.category, part)} ${setting.scene}` : knownFor,
        details: [kind, capitalised(card.priceBand ?? ''), ...labels.slice(0, FACTS_LISTED)].filter(Boolean),
    };
}
