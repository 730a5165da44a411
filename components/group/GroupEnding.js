import Users from 'lucide-react-native/icons/users';
import { aboutFailure } from '../../utils/supportMail.js';
import Notice from '../Notice.js';
import SupportLink from '../support/SupportLink.js';

const ENDINGS = {
    'host-left': { title: 'Host left', text: 'That closed the group. Start or join a new one.' },
    expired: { title: 'Session expired', text: 'A group lasts 30 minutes. Start or join a new one.' },
    shutdown: { title: 'The server restarted', text: 'That ended your group. Start or join a new one.', isFault: true },
    'not-found': {
        title: 'Your group has ended',
        text: 'It closed while you were away, or the server restarted.',
        isFault: true,
    },
    refused: { title: "Couldn't get back in" },
    unreachable: { title: "Can't reach the server", text: 'Check your connection, then try again.', isFault: true },
};

/** `reason` is the server's own sentence for a refusal. */
export default function GroupEnding({ cause, reason, onSupport, onDismiss }) {
    const { title, text = reason, isFault } = ENDINGS[cause] ?? ENDINGS['not-found'];

    return (
        <Notice icon={Users} title={title} text={text} onDismiss={onDismiss}>
            {isFault && <SupportLink onPress={() => onSupport(aboutFailure('Group Session', title, cause))} />}
        </Notice>
    );
}
