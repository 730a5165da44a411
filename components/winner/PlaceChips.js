import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import { kindOf } from '../../rules/kinds.js';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { SHORT_WALK_MINUTES, distanceTo, distanceWords, journeyTo } from '../../utils/distanceWords.js';
import { capitalised } from '../../utils/format.js';
import { lightWords, openingWords, usualHoursNote } from '../../utils/openingWords.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';

const STATUS_HUES = { open: palette.teal, closing: palette.amber, likelyShut: palette.amber, closed: palette.coral };
const LIGHT_LOOKS = { day: { icon: Sun }, night: { icon: Moon }, unlit: { icon: Moon, hue: palette.amber } };

function journeyChip(entrant, view) {
    const { walk, ride } = journeyTo(entrant, view);
    if (walk <= SHORT_WALK_MINUTES) return { icon: Footprints, label: `${walk} min walk` };
    if (walk) return { icon: Footprints, label: `${walk} min walk, ${ride} by bike` };
    if (ride) return { icon: Bike, label: `${distanceTo(entrant, view)}, ${ride} min by bike` };
    const distance = distanceWords(entrant, view);
    return distance && { label: capitalised(distance) };
}

/** What decides whether to set off: how far it is, whether it is open and lit, and whether it needs a ticket. */
export default function PlaceChips({ entrant, view }) {
    const opening = openingWords(entrant, view.nowMs);
    const light = lightWords(entrant.place, view.nowMs);
    const note = opening?.status !== 'likelyShut' && usualHoursNote(entrant.place, view.nowMs);
    const chips = [
        journeyChip(entrant, view),
        opening && { label: opening.text, hue: STATUS_HUES[opening.status] },
        light && { label: light.text, ...LIGHT_LOOKS[light.status] },
        kindOf(entrant.place).needsTicket && { icon: Ticket, label: 'Needs a ticket for a show', hue: palette.amber },
    ];

    return (
        <View testID="place-chips" style={styles.chips}>
            {chips.filter(Boolean).map((chip) => (
                <Chip key={chip.label} lines={2} {...chip} />
            ))}
            {note && (
                <AppText variant="small" style={styles.note}>
                    {note}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
    note: { width: '100%' },
});
