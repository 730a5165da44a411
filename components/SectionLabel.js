import { StyleSheet } from 'react-native';
import { space } from '../styles/spacing.js';
import AppText from './AppText.js';

export default function SectionLabel({ children }) {
    return (
        <AppText variant="label" role="heading" aria-level={2} style={styles.label}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    label: { marginTop: space.tight },
});
