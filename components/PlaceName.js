import { View } from 'react-native';
import AppText from './AppText.js';

const LONG_NAME = 44;

/** A winner's name, with its English one beneath when it is in another script. */
export default function PlaceName({ place, ...text }) {
    return (
        <View>
            <AppText variant={place.name.length > LONG_NAME ? 'heading' : 'title'} testID="winner-name" {...text}>
                {place.name}
            </AppText>
            {Boolean(place.nameEn) && <AppText {...text}>{place.nameEn}</AppText>}
        </View>
    );
}
