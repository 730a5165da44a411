import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/spacing.js';
import { distanceAway } from '../../utils/format.js';
import { callLink, websiteLink } from '../../utils/placeLinks.js';
import AppText from '../AppText.js';
import ChipButton from '../ChipButton.js';
import HeroCard from '../HeroCard.js';
import PlaceName from '../PlaceName.js';
import MapPreview from './MapPreview.js';
import OpeningHours from './OpeningHours.js';

export default function PlaceCard({ place, card, emoji, unit, nowMs, PlaceMap, onOpenLink }) {
    const contacts = [
        { label: 'Website', icon: Globe, url: websiteLink(place) },
        { label: 'Call', icon: Phone, url: callLink(place) },
    ].filter((contact) => contact.url);

    return (
        <HeroCard>
            <View style={styles.heading}>
                <PlaceName place={place} selectable />
                <AppText variant="small" selectable>
                    {[place.address, distanceAway(card.distanceM, unit)].filter(Boolean).join(' · ')}
                </AppText>
            </View>
            <MapPreview place={place} emoji={emoji} PlaceMap={PlaceMap} />
            <OpeningHours place={place} nowMs={nowMs} />
            {contacts.length > 0 && (
                <View style={styles.contacts}>
                    {contacts.map(({ url, ...chip }) => (
                        <ChipButton key={chip.label} role="link" onPress={() => onOpenLink(url)} {...chip} />
                    ))}
                </View>
            )}
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.hair },
    contacts: { flexDirection: 'row', gap: space.tight, marginVertical: -space.tight },
});
