import LogIn from 'lucide-react-native/icons/log-in';
import Users from 'lucide-react-native/icons/users';
import { useStore } from 'zustand';
import Button from '../components/Button.js';
import CategoryGrid from '../components/CategoryGrid.js';
import Columns from '../components/Columns.js';
import HomeHeader from '../components/home/HomeHeader.js';
import OriginBar from '../components/home/OriginBar.js';
import Stats from '../components/home/Stats.js';
import WaitingWinner from '../components/home/WaitingWinner.js';
import MustHaveChips from '../components/MustHaveChips.js';
import Screen from '../components/Screen.js';
import useIsPro from '../hooks/useIsPro.js';
import useNow from '../hooks/useNow.js';
import useSettings from '../hooks/useSettings.js';
import useStartGame from '../hooks/useStartGame.js';
import useStores from '../hooks/useStores.js';
import useWaitingWinner from '../hooks/useWaitingWinner.js';
import { freeGamesLeft } from '../rules/access.js';
import { livingStreak } from '../rules/streak.js';
import GroupNotices from './GroupNotices.js';
import LapseNotice from './LapseNotice.js';

// Home lies beneath every game. These two watch what a game changes, so that its start and end redraw nothing else.
function PlayerStats() {
    const { usage, streak, bestScore } = useStore(useStores().progress);
    const isPro = useIsPro();
    const now = useNow();

    return (
        <Stats
            isPro={isPro}
            gamesLeft={freeGamesLeft(usage, now)}
            streak={livingStreak(streak, now.date)}
            bestScore={bestScore}
        />
    );
}

function WinnerNotice() {
    const { unrevealedGame, openReveal } = useWaitingWinner();
    return unrevealedGame && <WaitingWinner category={unrevealedGame.category} onPress={openReveal} />;
}

export default function HomeScreen({ navigation }) {
    const { settings, locator } = useStores();
    const { manualLocation, mustHaves } = useSettings();
    const isApproximate = useStore(locator, ({ origin }) => origin?.measuredFrom === 'approximate');
    const isLeavingTown = useStore(locator, ({ isLocating }) => isLocating && manualLocation !== null);
    const now = useNow();
    const startGame = useStartGame();

    async function handleUseDevice() {
        await locator.locate();
        if (locator.getState().problem && navigation.isFocused()) navigation.navigate('Location');
    }

    const header = (
        <HomeHeader
            onHistory={() => navigation.navigate('History')}
            onSettings={() => navigation.navigate('Settings')}
        />
    );
    const footer = (
        <>
            <MustHaveChips chosen={mustHaves} onChange={settings.setMustHave} />
            <Columns>
                <Button
                    label="Host"
                    icon={Users}
                    look="quiet"
                    onPress={() => startGame({ hosting: true })}
                    testID="host"
                />
                <Button
                    label="Join"
                    icon={LogIn}
                    look="quiet"
                    onPress={() => navigation.navigate('Join')}
                    testID="join"
                />
            </Columns>
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            <OriginBar
                town={manualLocation}
                isApproximate={isApproximate}
                isLocating={isLeavingTown}
                onChange={() => navigation.navigate('Location')}
                onUseDevice={handleUseDevice}
            />
            <PlayerStats />
            <GroupNotices />
            <LapseNotice />
            <WinnerNotice />
            <CategoryGrid now={now} town={manualLocation} onPress={(category) => startGame({ category })} />
        </Screen>
    );
}
