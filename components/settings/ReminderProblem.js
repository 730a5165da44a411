import { aboutFailure } from '../../utils/supportMail.js';
import Notice from '../Notice.js';
import SupportLink from '../support/SupportLink.js';
import TextButton from '../TextButton.js';

const PROBLEMS = {
    refused: {
        title: 'Notifications are off',
        text: "Allow them for Whimbout in your phone's settings, then try again.",
    },
    failed: { title: "The reminder didn't change", text: 'This phone refused to update it. Try again.' },
};

export default function ReminderProblem({ problem, onOpenSettings, onSupport }) {
    if (!problem) return null;
    const isRefused = problem === 'refused';
    const notice = isRefused ? PROBLEMS.refused : PROBLEMS.failed;

    return (
        <Notice {...notice}>
            {isRefused && <TextButton label="Open settings" onPress={onOpenSettings} />}
            <SupportLink
                onPress={() => onSupport(aboutFailure('Streak reminder', isRefused ? notice.title : problem))}
            />
        </Notice>
    );
}
