import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import { palette } from '../../styles/palette.js';

const LOST = { icon: MapPinOff, hue: palette.amber, isFault: true };
const APPROXIMATE = {
    icon: Radar,
    hue: palette.amber,
    title: 'Your position is approximate',
    again: 'Still approximate',
    isApproximate: true,
};

// `again` answers a press that changed nothing, and `needsSettings` means that no prompt can mend it.
const SITUATIONS = {
    ready: {
        icon: MapPin,
        title: "Find what's close",
        text: 'Your position is only used to find places. It leaves this phone rounded to about a block.',
    },
    denied: {
        ...LOST,
        title: 'Location was not allowed',
        text: 'No problem. Type a town above and play around there.',
        again: 'Still not allowed',
    },
    blocked: {
        ...LOST,
        title: 'Location is blocked for Whimbout',
        text: "Type a town above, or allow it in your phone's settings.",
        needsSettings: true,
    },
    off: {
        ...LOST,
        title: 'Location is switched off',
        text: "Type a town above, or switch it on in your phone's settings.",
        again: 'Still switched off',
    },
    slow: {
        icon: LocateFixed,
        title: 'Still looking for you',
        text: "We'll go on as soon as your phone has a position. Or type a town above.",
        again: 'No position yet',
        isListening: true,
    },
    'no-fix': {
        ...LOST,
        title: "We couldn't find your position",
        text: 'Type a town above, or try again near a window.',
        again: 'Still no position',
    },
    approximate: { ...APPROXIMATE, text: "It's too rough to tell what's Walkable, or just how near a place is." },
    'precision-blocked': {
        ...APPROXIMATE,
        text: "We can't tell what's Walkable until you allow precise location in settings.",
        needsSettings: true,
    },
};

/** What the Location screen says of the locator's state. */
export default function situationOf({ problem, origin }) {
    if (problem) return SITUATIONS[problem];
    if (origin?.measuredFrom !== 'approximate') return SITUATIONS.ready;
    return SITUATIONS[origin.isPrecisionBlocked ? 'precision-blocked' : 'approximate'];
}
