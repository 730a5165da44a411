import AppText from '../AppText.js';
import StateView from '../StateView.js';

export default function NoGame(reason) {
    return (
        <StateView {...reason}>
            <AppText variant="chip" centred>
                This didn't use up a game.
            </AppText>
        </StateView>
    );
}
