import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import Notice from '../components/Notice.js';
import Sheet from '../components/Sheet.js';
import MailDetails from '../components/support/MailDetails.js';
import SupportLink from '../components/support/SupportLink.js';
import TextButton from '../components/TextButton.js';
import Toast from '../components/Toast.js';
import useServices from '../hooks/useServices.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import { space } from '../styles/spacing.js';
import { aboutFailure } from '../utils/supportMail.js';

/** What can show along with any screen. A storage failure waits until the game in hand is over. */
export default function Overlays() {
    const { handoff } = useServices();
    const { overlay, writes } = useStores();
    const { toast, supportMail, isMidGame } = useStore(overlay);
    const { failure, isDismissed } = useStore(writes);
    const contactSupport = useSupport();

    return (
        <>
            {failure && !isDismissed && !isMidGame && (
                <SafeAreaView edges={['bottom']} style={styles.failure}>
                    <Notice
                        icon={TriangleAlert}
                        title="Couldn't save to this phone"
                        text="Make room on it, or update Whimbout, then retry."
                        onDismiss={writes.dismiss}
                    >
                        <TextButton label="Retry" onPress={writes.retry} testID="retry-save" />
                        <SupportLink onPress={() => contactSupport(aboutFailure('Saving', failure))} />
                    </Notice>
                </SafeAreaView>
            )}
            {toast && <Toast text={toast} />}
            {supportMail && (
                <Sheet title="Write to us" onClose={overlay.hideSupport}>
                    <MailDetails mail={supportMail} onCopy={handoff.copy} onDone={overlay.hideSupport} />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    failure: { paddingHorizontal: space.side, paddingBottom: space.gap },
});
