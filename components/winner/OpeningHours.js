import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { hoursLines } from '../../utils/openingWords.js';
import AppText from '../AppText.js';

export default function OpeningHours({ place }) {
    return (
        <View testID="opening-hours" style={styles.hours}>
            {hoursLines(place).map((line) => {
                const [days, ...times] = line.split(': ');
                return (
                    <View key={line} accessible style={styles.line}>
                        <AppText variant="small">{days}</AppText>
                        <AppText variant="small" color={palette.text} style={styles.times}>
                            {times.join(': ')}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    hours: { gap: space.hair, paddingVertical: space.gap, borderTopWidth: 1, borderColor: palette.border },
    line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gap },
    times: { flexGrow: 1, textAlign: 'right' },
});
