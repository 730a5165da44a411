// What a place's page says of it, given an entrant (gameSummary.js) and the view of its game (hooks/useGameView.js).
import { factsOf, labelOf } from '../rules/facts.js';
import { entryOf, kindOf } from '../rules/kinds.js';
import { momentAt } from '../rules/moment.js';
import { isSolemn } from '../rules/solemn.js';
import { SHORT_WALK_MINUTES, journeyTo } from './distanceWords.js';
import { capitalised } from './format.js';
import { openingWords } from './openingWords.js';

const FACTS_LISTED = 4;
// What sets the scene where no fact does.
const JOURNEYS = [
    { way: 'walk', withinMinutes: 6, scene: 'a few minutes away' },
    { way: 'walk', withinMinutes: SHORT_WALK_MINUTES, scene: 'a short walk away' },
    { way: 'ride', withinMinutes: 10, scene: 'a short ride away' },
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

/** "Dinner for two by the canal", "A morning stroll". */
function outingOf(place, category, part, scene) {
    const usual = kindOf(place).outing;
    const outing = (['meal', 'drink'].includes(usual) && CAME_FOR[category]) || usual;
    const isTooLight = isSolemn(place) && outing !== 'stroll';
    const words = outing === 'meal' ? PARTS[part].meal : `${PARTS[part].other} ${isTooLight ? 'visit' : outing}`;
    return [words, category === 'date_night' && 'for two', scene].filter(Boolean).join(' ');
}

function knownForLine(place) {
    const { lead, hook } = place.knownFor;
    return [lead ?? entryOf(place).leads[0], hook].filter(Boolean).join(': ');
}

function journeySceneOf(entrant, view) {
    const minutes = journeyTo(entrant, view);
    return JOURNEYS.find(({ way, withinMinutes }) => minutes[way] <= withinMinutes);
}

/**
 * The `headline` says why to go: what the place is known for, or else the outing that it makes now, as in "An evening
 * stroll by the canal". A shut place makes none. The `details` say what it is, and its other facts.
 */
export default function placeWords(entrant, view) {
    const { place, card } = entrant;
    const moment = momentAt(place, view.nowMs);
    const facts = factsOf(place, moment);
    const knownFor = place.knownFor ? knownForLine(place) : null;
    const isShut = ['closed', 'likelyShut'].includes(openingWords(entrant, view.nowMs)?.status);
    const invites = !knownFor && !view.isPast && !isShut;
    const setting = invites && (facts.find(({ scene }) => scene) ?? journeySceneOf(entrant, view));
    const labels = facts.filter((fact) => fact.label && fact !== setting).map(({ label }) => label);
    // An old game kept no kind, so its teaser has to say what the place is.
    const kind = place.types.length > 0 ? labelOf(place) : card.teaser;

    return {
        headline: invites ? outingOf(place, view.game.category, moment.part, setting?.scene) : knownFor,
        details: [kind, capitalised(card.priceBand ?? ''), ...labels.slice(0, FACTS_LISTED)].filter(Boolean),
    };
}
