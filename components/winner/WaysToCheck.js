import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { openStatus } from '../../rules/hours.js';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { callLink, lookUpLink, websiteLink } from '../../utils/placeLinks.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';
import OpeningHours from './OpeningHours.js';

function Way({ label, icon: Icon, ...rest }) {
    return (
        <Touchable style={styles.way} {...rest}>
            <Icon size={15} color={palette.accentText} />
            <AppText variant="chip" color={palette.accentText}>
                {label}
            </AppText>
        </Touchable>
    );
}

/** A place's own hours, site and number. The maps app stands in where it lacks hours or a site. */
export default function WaysToCheck({ place, nowMs, onOpenLink }) {
    const hasHours = place.hoursText?.length > 0;
    const [showsHours, setShowsHours] = useState(hasHours && openStatus(place, nowMs) === 'unknown');
    const website = websiteLink(place);
    const links = [
        { label: 'Website', icon: Globe, url: website },
        { label: 'Call', icon: Phone, url: callLink(place) },
        { label: 'Look it up', icon: Search, url: !(website && hasHours) && lookUpLink(place, Platform.OS) },
    ].filter(({ url }) => url);

    return (
        <View style={styles.block}>
            <View style={styles.ways}>
                {links.map(({ url, ...way }) => (
                    <Way key={way.label} role="link" onPress={() => onOpenLink(url)} {...way} />
                ))}
                {hasHours && (
                    <Way
                        label="Hours"
                        icon={Clock}
                        aria-expanded={showsHours}
                        onPress={() => setShowsHours(!showsHours)}
                    />
                )}
            </View>
            {showsHours && <OpeningHours place={place} />}
        </View>
    );
}

const styles = StyleSheet.create({
    // Each target is taller than its words, which would otherwise read as padding.
    block: { marginTop: -space.tight, marginBottom: -space.gap },
    ways: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', columnGap: space.tight },
    way: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
