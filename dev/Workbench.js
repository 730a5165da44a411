import { useEffect, useState } from 'react';
import * as ReactNative from 'react-native';
import { useStore } from 'zustand';
import AppText from '../components/AppText.js';
import Choices from '../components/Choices.js';
import { palette } from '../styles/palette.js';
import storeControls from './storeControls.js';

// react-native-web has no DevSettings to import by name.
const { DevSettings, StyleSheet, useWindowDimensions, View } = ReactNative;

const PHONE = { width: 390, height: 844 };
const FRAMED_FROM = 520;
const CONTROLS_FROM = 1180;
const CONTROLS = Object.entries(storeControls.options);

/**
 * Frames the app at phone size in a wide window, with the test store's controls beside it. On a phone they are in the
 * dev menu. A change of tier relaunches the app, which is when it asks the store.
 */
export default function Workbench({ children }) {
    const { width } = useWindowDimensions();
    const chosen = useStore(storeControls);
    const [launch, setLaunch] = useState(0);
    const [choose] = useState(() => (name, option) => {
        storeControls.setState({ [name]: option });
        if (name === 'tier') setLaunch((count) => count + 1);
    });

    useEffect(() => {
        for (const [name, options] of CONTROLS) {
            options.forEach((option) =>
                DevSettings?.addMenuItem(`Test ${name}: ${option}`, () => choose(name, option)),
            );
        }
    }, [choose]);

    return (
        <View style={styles.bench}>
            <View key={launch} style={width >= FRAMED_FROM ? styles.phone : styles.full}>
                {children}
            </View>
            {width >= CONTROLS_FROM && (
                <View style={styles.controls}>
                    {CONTROLS.map(([name, options]) => (
                        <View key={name}>
                            <AppText variant="label">{`Test ${name}`}</AppText>
                            <Choices
                                label={`Test ${name}`}
                                options={options}
                                chosen={chosen[name]}
                                onChoose={(option) => choose(name, option)}
                            />
                        </View>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bench: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.dialog },
    full: { flex: 1, width: '100%' },
    phone: {
        flex: 1,
        width: PHONE.width,
        maxHeight: PHONE.height,
        overflow: 'hidden',
        borderRadius: 28,
        borderWidth: 1,
        borderColor: palette.border,
    },
    controls: { position: 'absolute', left: 20, bottom: 12, gap: 8 },
});
