import AppText from '../components/AppText.js';
import Panel from '../components/Panel.js';
import PlaceSource from '../components/winner/PlaceSource.js';
import useGameView from '../hooks/useGameView.js';
import { fullName } from '../utils/format.js';
import { entrantOf } from '../utils/gameSummary.js';
import PlacePage from './place/PlacePage.js';

/** Any one place of a finished game. Its params are the winner's page's, and a `placeId`. */
export default function PlaceScreen({ navigation, route }) {
    const view = useGameView(route.params);
    const entrant = entrantOf(view.game, route.params.placeId);
    const { id, card, place, defeat } = entrant;

    return (
        <PlacePage
            key={id}
            entrant={entrant}
            view={view}
            onBack={navigation.goBack}
            onOpenPlace={(other) => navigation.setParams({ placeId: other.id })}
        >
            <Panel>
                <AppText variant="label">Its card said</AppText>
                <AppText variant="heading">{card.teaser}</AppText>
                {defeat && (
                    <AppText variant="small">{`It lost to ${fullName(entrantOf(view.game, defeat.pickedId).place)}.`}</AppText>
                )}
            </Panel>
            <PlaceSource places={[place]} />
        </PlacePage>
    );
}
