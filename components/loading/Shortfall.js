import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { isCategoryLocked } from '../../rules/categories.js';
import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { distanceAway } from '../../utils/format.js';
import Emoji from '../Emoji.js';
import Row from '../Row.js';
import SectionLabel from '../SectionLabel.js';
import StateView from '../StateView.js';
import TownRow from '../TownRow.js';

function CategoryRow({ id, onPress }) {
    const { name, blurb, emoji, hue } = CATEGORY_LOOKS[id];
    return (
        <Row
            start={<Emoji size={24}>{emoji}</Emoji>}
            title={name}
            subtitle={blurb}
            hue={hue}
            onPress={onPress}
            testID={`try-${id}`}
        />
    );
}

/** Too few places for a game: offers what can be played here now or, failing that, the nearest towns that have some. */
export default function Shortfall({ category, coverage, now, unit, onCategory, onTown }) {
    const others = coverage.playable.filter((id) => id !== category && !isCategoryLocked(id, now));
    const towns = others.length > 0 ? [] : coverage.towns;

    return (
        <>
            {coverage.covered ? (
                <StateView
                    icon={SearchX}
                    title="Not enough spots nearby"
                    text={`Too few ${CATEGORY_LOOKS[category].name} places are open around here. This didn't use up a game.`}
                />
            ) : (
                <StateView
                    icon={MapPinOff}
                    title="This area is not covered yet"
                    text="We have no places here so far. This didn't use up a game."
                />
            )}
            {others.length > 0 && <SectionLabel>Playable here now</SectionLabel>}
            {others.map((id) => (
                <CategoryRow key={id} id={id} onPress={() => onCategory(id)} />
            ))}
            {towns.length > 0 && <SectionLabel>Nearest towns with places</SectionLabel>}
            {towns.map((town) => (
                <TownRow
                    key={town.label}
                    town={town}
                    note={distanceAway(town.distanceM, unit)}
                    onPress={onTown}
                    testID="covered-town"
                />
            ))}
        </>
    );
}
