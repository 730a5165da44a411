import { StyleSheet, View } from 'react-native';
import { palette } from '../styles/palette.js';
import { radius } from '../styles/spacing.js';
import Row from './Row.js';

export default function SwitchRow({ isOn, onChange, ...row }) {
    const track = (
        <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
        </View>
    );
    return <Row role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} end={track} {...row} />;
}

const styles = StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: palette.track },
    trackOn: { alignItems: 'flex-end', backgroundColor: palette.violet },
    thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: palette.text },
});
