import { StyleSheet, View } from 'react-native';
import { factLabels, labelOf } from '../../rules/facts.js';
import { cardTint, palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import useRoom from '../../styles/useRoom.js';
import { capitalised } from '../../utils/format.js';
import { hasPoint } from '../../utils/placeLinks.js';
import AppText from '../AppText.js';
import Disc from '../Disc.js';
import DottedText from '../DottedText.js';
import HeroCard from '../HeroCard.js';
import MapPreview from './MapPreview.js';
import PlaceChips from './PlaceChips.js';
import PlaceName from './PlaceName.js';
import WaysToCheck from './WaysToCheck.js';

const FACTS_SHOWN = 3;

/** An old game kept no kind, so its teaser has to say what the place is. */
function whatItIs({ place, card }) {
    const kind = place.types.length > 0 ? labelOf(place) : card.teaser;
    return [kind, capitalised(card.priceBand ?? ''), ...factLabels(place).slice(0, FACTS_SHOWN)];
}

const knownForLine = ({ lead, hook }) => capitalised([lead, hook].filter(Boolean).join(': '));

export default function PlaceCard({ entrant, view, PlaceMap, onOpenLink }) {
    const { place, card, emoji } = entrant;
    const { isCompact } = useRoom();
    const chips = <PlaceChips entrant={entrant} view={view} />;

    return (
        <HeroCard faceStyle={styles.face}>
            <View style={styles.heading}>
                <PlaceName place={place} />
                {place.knownFor && (
                    <AppText variant="strong" testID="known-for">
                        {knownForLine(place.knownFor)}
                    </AppText>
                )}
                <View style={styles.what}>
                    <Disc emoji={emoji} hue={cardTint(card)} size={44} />
                    <View style={styles.words}>
                        <DottedText
                            accessible
                            parts={whatItIs(entrant)}
                            variant="chip"
                            color={palette.accentText}
                            testID="place-facts"
                        />
                        <AppText variant="small" selectable testID="place-address">
                            {place.address ?? "Its address and hours weren't kept with this game."}
                        </AppText>
                    </View>
                </View>
            </View>
            {/* On a short screen, a warning must not lie below the fold. */}
            {isCompact && chips}
            {hasPoint(place) && <MapPreview entrant={entrant} view={view} PlaceMap={PlaceMap} />}
            {!isCompact && chips}
            <WaysToCheck place={place} nowMs={view.nowMs} onOpenLink={onOpenLink} />
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    face: { padding: space.inset },
    heading: { gap: space.tight },
    what: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    words: { flex: 1, gap: 2 },
});
