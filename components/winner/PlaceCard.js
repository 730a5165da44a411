import { StyleSheet, View } from 'react-native';
import { cardTint, palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import useRoom from '../../styles/useRoom.js';
import { hasPoint } from '../../utils/placeLinks.js';
import placeWords from '../../utils/placeWords.js';
import AppText from '../AppText.js';
import Disc from '../Disc.js';
import DottedText from '../DottedText.js';
import HeroCard from '../HeroCard.js';
import MapPreview from './MapPreview.js';
import PlaceChips from './PlaceChips.js';
import PlaceName from './PlaceName.js';
import WaysToCheck from './WaysToCheck.js';

export default function PlaceCard({ entrant, view, PlaceMap, onOpenLink }) {
    const { place, card, emoji } = entrant;
    const { isCompact } = useRoom();
    const { headline, details } = placeWords(entrant, view);
    const chips = <PlaceChips entrant={entrant} view={view} />;

    return (
        <HeroCard faceStyle={styles.face}>
            <View style={styles.heading}>
                <PlaceName place={place} />
                {headline && (
                    <AppText variant="strong" testID="place-headline">
                        {headline}
                    </AppText>
                )}
                <View style={styles.what}>
                    <Disc emoji={emoji} hue={cardTint(card)} size={44} />
                    <View style={styles.words}>
                        <DottedText
                            accessible
                            parts={details}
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
