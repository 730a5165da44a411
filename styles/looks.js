import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import { palette } from './palette.js';

export const CATEGORY_LOOKS = {
    feed_me: { name: 'Feed Me', blurb: 'Something to eat', emoji: '🍽️', hue: palette.coral },
    get_weird: { name: 'Get Weird', blurb: 'Odd little spots', emoji: '🛸', hue: palette.accentText },
    touch_grass: { name: 'Touch Grass', blurb: 'Fresh air', emoji: '🌿', hue: palette.mint },
    big_brain: { name: 'Big Brain', blurb: 'Museums and art', emoji: '🧠', hue: palette.amber },
    night_moves: { name: 'Night Moves', blurb: 'Bars, nightlife', emoji: '🍸', hue: palette.sky },
    date_night: { name: 'Date Night', blurb: 'Made for two', emoji: '💘', hue: palette.pink },
};

export const REACTION_LOOKS = {
    LIGHTNING: { name: 'LIGHTNING', icon: Zap, hue: palette.lemon },
    GUT_INSTINCT: { name: 'GUT INSTINCT', icon: Target, hue: palette.pink },
    ZERO_HESITATION: { name: 'ZERO HESITATION', icon: Flame, hue: palette.teal },
};

export const ROUND_HUES = { 1: palette.textSoft, 2: palette.accentText, 3: palette.amber };
