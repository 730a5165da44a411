import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/palette.js';
import { radius } from '../../styles/spacing.js';
import { entrantsOf } from '../../utils/gameSummary.js';
import { hasPoint } from '../../utils/placeLinks.js';
import PlacePlot from './PlacePlot.js';

export default function MapPreview({ entrant, view: { game, position, unit }, PlaceMap }) {
    const others = entrantsOf(game).filter(({ id, place }) => id !== entrant.id && hasPoint(place));

    return (
        <View aria-hidden testID={PlaceMap ? 'native-map' : undefined} style={styles.frame}>
            {PlaceMap ? (
                <PlaceMap lat={entrant.place.lat} lng={entrant.place.lng} />
            ) : (
                <PlacePlot focus={entrant} others={others} position={position} unit={unit} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        height: 160,
        overflow: 'hidden',
        borderRadius: radius.row,
        backgroundColor: palette.dialog,
        pointerEvents: 'none',
    },
});
