import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import { MAX_PLAYERS } from '../../rules/group.js';
import Row from '../Row.js';
import SectionLabel from '../SectionLabel.js';

export default function Roster({ players, ownSeat }) {
    return (
        <>
            <SectionLabel>{`Players ${players.length}/${MAX_PLAYERS}`}</SectionLabel>
            {players.map(({ seat, nickname, connected, host }) => (
                <Row
                    key={seat}
                    icon={host ? Crown : User}
                    title={nickname}
                    subtitle={[seat === ownSeat && 'You', host && 'Hosting', !connected && 'Away']}
                    testID="player"
                />
            ))}
        </>
    );
}
