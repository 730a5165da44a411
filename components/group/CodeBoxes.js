import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH, TYPED_MAX } from '../../rules/group.js';
import { palette, surfaces, tint } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import AppText from '../AppText.js';
import FieldError from '../FieldError.js';

/** One unseen field lies over the boxes, so that pasting, deleting and screen readers work as they do anywhere. */
export default function CodeBoxes({ value, error, ...input }) {
    const [isFocused, setFocused] = useState(false);
    // Extra characters get boxes of their own, so that a code that is too long can be seen to be.
    const boxCount = Math.min(Math.max(CODE_LENGTH, value.length), CODE_LENGTH + 2);

    return (
        <>
            <View style={styles.boxes}>
                {Array.from({ length: boxCount }, (_, at) => (
                    <View
                        key={at}
                        aria-hidden
                        style={[
                            styles.box,
                            at < value.length && styles.filled,
                            isFocused && at === value.length && styles.next,
                            error && styles.refused,
                        ]}
                    >
                        <AppText variant="title" maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                            {value[at]}
                        </AppText>
                    </View>
                ))}
                <TextInput
                    aria-label="Group code"
                    value={value}
                    maxLength={TYPED_MAX}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    keyboardAppearance="dark"
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    style={[StyleSheet.absoluteFill, styles.input]}
                    {...input}
                />
            </View>
            <FieldError text={error} />
        </>
    );
}

const styles = StyleSheet.create({
    boxes: { flexDirection: 'row', gap: space.tight },
    box: {
        ...surfaces.wash,
        flex: 1,
        height: 64,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: radius.row,
    },
    filled: { ...tint(palette.violet), borderWidth: 2, borderColor: palette.violet },
    next: { borderColor: palette.accent },
    refused: { borderColor: palette.coral },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: palette.clear, fontSize: 16 },
});
