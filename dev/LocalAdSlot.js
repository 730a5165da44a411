import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Panel from '../components/Panel.js';

export default function LocalAdSlot({ onDone }) {
    return (
        <Panel style={styles.ad}>
            <View style={styles.space}>
                <AppText variant="label">Ad</AppText>
                <AppText centred>Free players see an ad here.</AppText>
            </View>
            <Button label="Continue" onPress={onDone} testID="ad-continue" />
        </Panel>
    );
}

const styles = StyleSheet.create({
    ad: { flexGrow: 1 },
    space: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
