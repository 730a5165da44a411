import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { palette } from '../../styles/palette.js';

const SPAN_DEGREES = 0.006;

/** The `PlaceMap` of a phone. Only an entry point imports it, because react-native-maps cannot load in a browser. */
export default function NativeMap({ lat, lng }) {
    const point = { latitude: lat, longitude: lng };

    return (
        <MapView
            // Android's lite mode would hold it still too, but is never dark.
            scrollEnabled={false}
            zoomEnabled={false}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            userInterfaceStyle="dark"
            initialRegion={{ ...point, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
            style={StyleSheet.absoluteFill}
        >
            <Marker coordinate={point} pinColor={palette.accent} />
        </MapView>
    );
}
