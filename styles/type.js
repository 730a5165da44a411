import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { StyleSheet } from 'react-native';
import { palette } from './palette.js';

export const fontFiles = { Montserrat_400Regular, Montserrat_600SemiBold, Montserrat_700Bold };

const regular = { fontFamily: 'Montserrat_400Regular', color: palette.textSoft };
const semiBold = { fontFamily: 'Montserrat_600SemiBold', color: palette.text };
const bold = { fontFamily: 'Montserrat_700Bold', color: palette.text };

export const type = StyleSheet.create({
    display: { ...bold, fontSize: 40, lineHeight: 50, letterSpacing: 6 },
    headline: { ...bold, fontSize: 28, lineHeight: 34 },
    title: { ...bold, fontSize: 24, lineHeight: 30 },
    heading: { ...bold, fontSize: 17, lineHeight: 22 },
    button: { ...bold, fontSize: 16, lineHeight: 20 },
    strong: { ...semiBold, fontSize: 15, lineHeight: 20 },
    chip: { ...semiBold, fontSize: 13, lineHeight: 17 },
    body: { ...regular, fontSize: 15, lineHeight: 22 },
    small: { ...regular, fontSize: 13, lineHeight: 18 },
    label: {
        ...semiBold,
        color: palette.textSoft,
        fontSize: 11,
        lineHeight: 15,
        letterSpacing: 0.6,
        textTransform: 'uppercase',
    },
});

/** How far the system's text size may enlarge text in a box that cannot grow or scroll. */
export const FIXED_BOX_SCALE = 1.25;

/** Anywhere else text may double, but a title that grew as much would break in mid-word. */
export const largestScaleOf = (variant) => (variant === 'title' ? 1.4 : 2);
