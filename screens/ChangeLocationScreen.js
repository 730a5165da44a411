import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useStores from '../hooks/useStores.js';
import LocationScreen from './LocationScreen.js';

/** Location, with no game waiting on it. It closes on a new origin, except an approximate one, which it explains. */
export default function ChangeLocationScreen({ navigation }) {
    const { locator } = useStores();

    useFocusEffect(
        useCallback(() => {
            const onOrigin = ({ measuredFrom }) => measuredFrom !== 'approximate' && navigation.goBack();
            return locator.listen({ onOrigin });
        }, [locator, navigation]),
    );

    return (
        <LocationScreen
            navigation={navigation}
            withoutPrecision={{ label: 'Keep it approximate', onPress: navigation.goBack }}
        />
    );
}
