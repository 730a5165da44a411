import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/spacing.js';
import { aboutFailure } from '../../utils/supportMail.js';
import Notice from '../Notice.js';
import SupportLink from '../support/SupportLink.js';
import TextButton from '../TextButton.js';

const ENDINGS = {
    'host-left': { title: 'Host left', text: 'That closed the group. Join again once they are back.' },
    expired: { title: 'Session expired', text: 'A group lasts 30 minutes. Start or join a new one.' },
    shutdown: { title: 'The server restarted', text: 'That ended your group. Start or join a new one.', isFault: true },
    'not-found': {
        title: 'Your group has ended',
        text: 'It closed while you were away, or the server restarted.',
        isFault: true,
    },
    unreachable: { title: "Can't reach the server", text: 'Check your connection, then try again.', isFault: true },
};

export default function GroupEnding({ cause, onRetry, onSupport, onDismiss }) {
    const { title, text, isFault } = ENDINGS[cause] ?? ENDINGS['not-found'];

    return (
        <Notice icon={Users} title={title} text={text} onDismiss={onDismiss} style={styles.notice}>
            {onRetry && <TextButton label="Rejoin" onPress={onRetry} />}
            {isFault && <SupportLink onPress={() => onSupport(aboutFailure('Group Session', title))} />}
        </Notice>
    );
}

const styles = StyleSheet.create({
    notice: { marginTop: space.inset, marginBottom: -space.gap },
});
