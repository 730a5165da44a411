import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { palette, surfaces } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import { type } from '../styles/type.js';
import FieldError from './FieldError.js';

export default function TextField({ icon: Icon, label, error, ...input }) {
    const [isFocused, setFocused] = useState(false);

    return (
        <>
            <View style={[styles.field, isFocused && styles.focused, error && styles.refused]}>
                <Icon size={20} color={palette.textSoft} />
                <TextInput
                    aria-label={label}
                    autoCorrect={false}
                    keyboardAppearance="dark"
                    placeholderTextColor={palette.textSoft}
                    selectionColor={palette.accentText}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    style={[type.strong, styles.input]}
                    {...input}
                />
            </View>
            <FieldError text={error} />
        </>
    );
}

const styles = StyleSheet.create({
    field: {
        ...surfaces.card,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.gap,
        paddingLeft: space.inset,
        borderRadius: radius.row,
    },
    focused: { borderColor: palette.accent },
    refused: { borderColor: palette.coral },
    input: { flex: 1, minWidth: 0, minHeight: 52, fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
});
