import { useIsFocused } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import Button from '../components/Button.js';
import CategoryGrid from '../components/CategoryGrid.js';
import Columns from '../components/Columns.js';
import GroupEnding from '../components/group/GroupEnding.js';
import HomeHeader from '../components/home/HomeHeader.js';
import OriginBar from '../components/home/OriginBar.js';
import Stats from '../components/home/Stats.js';
import Screen from '../components/Screen.js';
import useIsPro from '../hooks/useIsPro.js';
import useNow from '../hooks/useNow.js';
import useSettings from '../hooks/useSettings.js';
import useStartGame from '../hooks/useStartGame.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import { freeGamesLeft } from '../rules/access.js';
import { localDateOf } from '../rules/calendar.js';
import { livingStreak } from '../rules/streak.js';

export default function HomeScreen({ navigation }) {
    const { settings, progress, group } = useStores();
    const { manualLocation } = useSettings();
    const { usage, streak, bestScore } = useStore(progress);
    const ending = useStore(group, (state) => state.ending);
    const lostSeat = useStore(group, (state) => state.lostSeat);
    const isInGroup = useStore(group, (state) => Boolean(state.seat ?? state.outcome));
    const isFocused = useIsFocused();
    const isPro = useIsPro();
    const now = useNow();
    const startGame = useStartGame();
    const contactSupport = useSupport();

    useEffect(() => {
        if (isFocused && isInGroup) navigation.navigate('Group');
    }, [isFocused, isInGroup, navigation]);

    useEffect(() => (ending && isFocused ? group.acknowledgeEnd : undefined), [ending, isFocused, group]);

    const header = (
        <HomeHeader
            onHistory={() => navigation.navigate('History')}
            onSettings={() => navigation.navigate('Settings')}
        />
    );
    const footer = (
        <Columns>
            <Button label="Host" icon={Users} look="quiet" onPress={() => startGame({ hosting: true })} testID="host" />
            <Button label="Join" icon={LogIn} look="quiet" onPress={() => navigation.navigate('Join')} testID="join" />
        </Columns>
    );

    return (
        <Screen header={header} footer={footer}>
            {ending && (
                <GroupEnding
                    cause={ending}
                    onRetry={lostSeat && (() => group.enter(lostSeat))}
                    onSupport={contactSupport}
                    onDismiss={group.acknowledgeEnd}
                />
            )}
            <OriginBar
                town={manualLocation}
                onChange={() => navigation.navigate('Location')}
                onUseDevice={settings.chooseDevicePosition}
            />
            <Stats
                isPro={isPro}
                gamesLeft={freeGamesLeft(usage, now)}
                streak={livingStreak(streak, localDateOf(now))}
                bestScore={bestScore}
            />
            <CategoryGrid now={now} onPress={(category) => startGame({ category })} />
        </Screen>
    );
}
