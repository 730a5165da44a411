import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/palette.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ChipButton from '../ChipButton.js';
import Panel from '../Panel.js';

/** Waits behind the mail app, since no platform says whether a composer really opened. */
export default function MailDetails({ mail, onCopy, onDone }) {
    const [copied, setCopied] = useState(null);

    async function handleCopy(part) {
        setCopied((await onCopy(mail[part])) ? part : null);
    }

    return (
        <>
            <AppText>If your mail app didn't open, copy these into any mail you like.</AppText>
            {['address', 'details'].map((part) => (
                <Panel key={part} style={styles.part}>
                    <View style={styles.heading}>
                        <AppText variant="label">{part}</AppText>
                        <ChipButton
                            label={copied === part ? 'Copied' : 'Copy'}
                            icon={copied === part ? Check : Copy}
                            aria-label={`${copied === part ? 'Copied' : 'Copy'} ${part}`}
                            onPress={() => handleCopy(part)}
                            testID={`copy-${part}`}
                        />
                    </View>
                    <AppText variant="small" color={palette.text} selectable>
                        {mail[part]}
                    </AppText>
                </Panel>
            ))}
            <Button label="Done" look="quiet" onPress={onDone} />
        </>
    );
}

const styles = StyleSheet.create({
    part: { gap: 0, paddingTop: 2 },
    heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
