import { StyleSheet, View } from 'react-native';
import { ORIGINS } from '../../constants/origins.js';
import { isHidden } from '../../rules/hiding.js';
import { entryOf } from '../../rules/kinds.js';
import { space } from '../../styles/spacing.js';
import { distanceTo } from '../../utils/distanceWords.js';
import { fullName } from '../../utils/format.js';
import { entrantsOf } from '../../utils/gameSummary.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import SectionLabel from '../SectionLabel.js';

const COUNTS = { 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven' };

/** The places that lost, best-placed first. Each opens a page of its own. */
export default function OtherPlaces({ view, onOpen }) {
    const [, ...others] = entrantsOf(view.game);
    const origin = ORIGINS[view.game.measuredFrom];
    const showsDistances = !view.isPast;

    function subtitleOf(entrant) {
        const { place, defeat, placing } = entrant;
        return [
            isHidden(place, view.hiddenIds) && 'Hidden',
            defeat?.round > 1 && placing,
            place.types.length > 0 && entryOf(place).label,
            showsDistances && distanceTo(entrant, view),
        ];
    }

    return (
        <View style={styles.list}>
            <SectionLabel>{`The other ${COUNTS[others.length] ?? 'places'}`}</SectionLabel>
            {showsDistances && origin && <AppText variant="small">{`Distances run from ${origin.name}.`}</AppText>}
            {others.map((entrant) => (
                <Row
                    key={entrant.id}
                    emoji={entrant.emoji}
                    title={fullName(entrant.place)}
                    subtitle={subtitleOf(entrant)}
                    onPress={() => onOpen(entrant)}
                    testID="other-place"
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: space.tight },
});
