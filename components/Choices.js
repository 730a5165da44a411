import { StyleSheet, View } from 'react-native';
import { palette } from '../styles/palette.js';
import { space } from '../styles/spacing.js';
import Chip from './Chip.js';
import Touchable from './Touchable.js';

export default function Choices({ label, options, chosen, onChoose }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => (
                <Touchable key={option} role="radio" aria-checked={option === chosen} onPress={() => onChoose(option)}>
                    <Chip label={option} style={[styles.option, option === chosen && styles.chosen]} />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', gap: space.hair },
    option: { justifyContent: 'center' },
    chosen: { backgroundColor: palette.violet, borderColor: palette.violet },
});
