import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { MUST_HAVE_IDS, MUST_HAVES } from '../rules/mustHaves.js';
import { palette, surfaces, tint } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../styles/type.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function MustHaveChips({ chosen, onChange }) {
    return (
        <View role="group" aria-label="Must-haves" style={styles.row}>
            {MUST_HAVE_IDS.map((id) => {
                const isOn = chosen.includes(id);
                return (
                    <Touchable
                        key={id}
                        role="checkbox"
                        aria-checked={isOn}
                        onPress={() => onChange(id, !isOn)}
                        testID={`must-have-${id}`}
                        style={styles.target}
                    >
                        <View style={[styles.chip, isOn ? styles.on : surfaces.wash]}>
                            <AppText
                                variant="chip"
                                color={isOn ? palette.accentText : palette.text}
                                maxFontSizeMultiplier={FIXED_BOX_SCALE}
                            >
                                {MUST_HAVES[id].label}
                            </AppText>
                        </View>
                        {/* On the rim, so that a tap moves no chip and all four fit the narrowest phone. */}
                        {isOn && (
                            <View style={styles.tick}>
                                <Check size={11} strokeWidth={3.5} color={palette.ink} />
                            </View>
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, marginVertical: -space.hair },
    target: { flexGrow: 1 },
    chip: {
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: 40,
        paddingHorizontal: space.hair,
        borderRadius: radius.round,
    },
    on: { ...tint(palette.accentText), borderColor: palette.accentText },
    tick: {
        position: 'absolute',
        top: 0,
        right: 0,
        padding: 3,
        borderRadius: radius.round,
        backgroundColor: palette.accentText,
    },
});
