import { StyleSheet, View } from 'react-native';
import { openStatus } from '../../rules/hours.js';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';

const STATUS_CHIPS = {
    open: { label: 'Open now', hue: palette.teal },
    closing: { label: 'Closes soon', hue: palette.amber },
    closed: { label: 'Closed now', hue: palette.coral },
};

export default function OpeningHours({ place, nowMs }) {
    const chip = STATUS_CHIPS[openStatus(place, nowMs)];
    if (!chip && !place.hoursText) return <AppText variant="small">No hours listed. Check before you go.</AppText>;

    return (
        <View style={styles.hours}>
            {chip && <Chip {...chip} />}
            <View style={styles.lines}>
                {place.hoursText?.map((line) => {
                    const [days, ...times] = line.split(': ');
                    return (
                        <AppText key={line} variant="small">
                            {`${days}  `}
                            <AppText variant="small" color={palette.text}>
                                {times.join(': ')}
                            </AppText>
                        </AppText>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    hours: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.gap, rowGap: space.tight },
    lines: { flexShrink: 1, gap: 2 },
});
