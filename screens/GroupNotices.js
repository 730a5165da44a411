import { useIsFocused, useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import GroupEnding from '../components/group/GroupEnding.js';
import Notice from '../components/Notice.js';
import TextButton from '../components/TextButton.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import { isInGroup } from '../stores/groupStore.js';

/** Home's part in a Group Session: it leads back to a group in hand, or says what became of one. */
export default function GroupNotices() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const contactSupport = useSupport();
    const { group } = useStores();
    const ending = useStore(group, (state) => state.ending);
    const isInHand = useStore(group, (state) => isInGroup(state) || state.outcome !== null);
    const code = useStore(group, (state) => state.seat?.code);

    useEffect(() => {
        if (isFocused && isInHand) navigation.navigate('Group');
    }, [isFocused, isInHand, navigation]);

    useEffect(() => (ending && isFocused ? group.acknowledgeEnd : undefined), [ending, isFocused, group]);

    const isLost = Boolean(code) && !isInHand;

    return (
        <>
            {ending && <GroupEnding {...ending} onSupport={contactSupport} onDismiss={group.acknowledgeEnd} />}
            {isLost && (
                <Notice icon={WifiOff} title={`Can't reach group ${code}`} text="Check your connection.">
                    <TextButton label="Rejoin" onPress={group.rejoin} testID="rejoin" />
                    <TextButton label="Leave" onPress={group.leave} />
                </Notice>
            )}
        </>
    );
}
