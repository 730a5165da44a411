import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { MUST_HAVES } from '../../rules/mustHaves.js';
import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { distanceAway } from '../../utils/format.js';
import SectionLabel from '../SectionLabel.js';
import AskForTown from '../support/AskForTown.js';
import TownRow from '../TownRow.js';
import NoGame from './NoGame.js';
import OtherCategories from './OtherCategories.js';

const LACKING = {
    walkable: 'are within a walk',
    indoors: 'near here are indoors',
    cheap: 'near here are known to be cheap',
    veggie: 'near here are known to feed vegetarians',
};

function explain({ cause, mustHave, category, coverage }) {
    const places = `${CATEGORY_LOOKS[category].name} places`;

    if (cause === 'mustHave') {
        const title = `${MUST_HAVES[mustHave].label} is in the way`;
        return { icon: SlidersHorizontal, title, text: `Too few ${places} ${LACKING[mustHave]}.` };
    }
    if (cause === 'shut')
        return {
            icon: MoonStar,
            title: category === 'touch_grass' ? 'Most places are dark or shut' : 'Most places are shut',
            text: `Few ${places} near here are open or worth the trip right now.`,
        };
    if (coverage?.covered === false)
        return { icon: MapPinOff, title: 'This area is not covered yet', text: 'We have no places here so far.' };
    return { icon: SearchX, title: 'Not enough spots nearby', text: `Too few ${places} are open around here.` };
}

/**
 * Why there is no game, and which of the `others` can be played here now or, failing that, the nearest towns with places.
 * `coverage` is null when the server could not say.
 */
export default function Shortfall({ others, town, unit, onCategory, onTown, onSupport, ...shortfall }) {
    const { cause, category, coverage } = shortfall;
    const playable = others.filter((id) => coverage?.playable.includes(id) ?? true);
    const towns = cause === 'few' && playable.length === 0 ? coverage.towns : [];

    return (
        <>
            <NoGame {...explain(shortfall)} />
            <OtherCategories
                title={coverage ? 'Playable here now' : 'Try another mood'}
                ids={playable}
                onPress={onCategory}
            />
            {cause === 'few' && (
                <AskForTown town={(town ?? coverage?.nearestTown)?.label} category={category} onSupport={onSupport} />
            )}
            {towns.length > 0 && <SectionLabel>Nearest towns with places</SectionLabel>}
            {towns.map((offered) => (
                <TownRow
                    key={offered.label}
                    town={offered}
                    note={distanceAway(offered.distanceM, unit)}
                    onPress={onTown}
                    testID="covered-town"
                />
            ))}
        </>
    );
}
