import { isStarterPlace, osmLink } from '../../utils/placeLinks.js';
import AppText from '../AppText.js';

export default function PlaceSource({ places }) {
    const credits = [
        places.some(osmLink) && '© OpenStreetMap contributors',
        places.some((place) => isStarterPlace(place) || place.knownFor) && 'Model-written starter set',
    ];

    return (
        <AppText variant="small" centred>
            {credits.filter(Boolean).join('\n')}
        </AppText>
    );
}
