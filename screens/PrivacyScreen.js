import { StyleSheet } from 'react-native';
import AppText from '../components/AppText.js';
import Header from '../components/Header.js';
import Panel from '../components/Panel.js';
import Screen from '../components/Screen.js';
import TextButton from '../components/TextButton.js';
import { PRIVACY_URL } from '../config.js';
import { PRIVACY } from '../constants/privacy.js';
import useHandoff from '../hooks/useHandoff.js';
import { space } from '../styles/spacing.js';

export default function PrivacyScreen({ navigation }) {
    const handoff = useHandoff();

    return (
        <Screen header={<Header title="Privacy" subtitle="And where our data comes from" onBack={navigation.goBack} />}>
            {PRIVACY_URL && (
                <TextButton
                    role="link"
                    label="Read the full privacy policy"
                    onPress={() => handoff.open(PRIVACY_URL)}
                />
            )}
            {PRIVACY.map(({ heading, text, link }) => (
                <Panel key={heading} style={styles.passage}>
                    <AppText variant="strong" role="heading" aria-level={2}>
                        {heading}
                    </AppText>
                    <AppText>{text}</AppText>
                    {link && (
                        <TextButton
                            role="link"
                            label={link.label}
                            onPress={() => handoff.open(link.url)}
                            style={styles.link}
                        />
                    )}
                </Panel>
            ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    passage: { gap: space.hair },
    link: { alignSelf: 'flex-start', marginBottom: -space.gap },
});
