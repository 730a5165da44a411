import { View } from 'react-native';
import AppText from '../AppText.js';

const LONG_NAME = 44;

/** A winner's name, with its English one beneath when it is in another script. */
export default function PlaceName({ place }) {
    return (
        <View>
            <AppText variant={place.name.length > LONG_NAME ? 'heading' : 'title'} testID="winner-name" selectable>
                {place.name}
            </AppText>
            {Boolean(place.nameEn) && <AppText selectable>{place.nameEn}</AppText>}
        </View>
    );
}
