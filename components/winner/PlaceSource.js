import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/spacing.js';
import { isStarterPlace } from '../../utils/placeLinks.js';
import AppText from '../AppText.js';
import TextButton from '../TextButton.js';

export default function PlaceSource({ place, onReport }) {
    return (
        <View style={styles.source}>
            <AppText variant="small" style={styles.credit}>
                {isStarterPlace(place) ? 'Model-written starter set' : '© OpenStreetMap contributors'}
            </AppText>
            <TextButton label="Report a problem" onPress={onReport} testID="report-place" />
        </View>
    );
}

const styles = StyleSheet.create({
    source: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.gap,
        marginVertical: -space.tight,
    },
    credit: { flexGrow: 1, flexBasis: 140 },
});
