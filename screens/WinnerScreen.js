import Navigation from 'lucide-react-native/icons/navigation';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { Platform } from 'react-native';
import Button from '../components/Button.js';
import Columns from '../components/Columns.js';
import Ranking from '../components/group/Ranking.js';
import Header from '../components/Header.js';
import Screen from '../components/Screen.js';
import PlaceCard from '../components/winner/PlaceCard.js';
import PlaceSource from '../components/winner/PlaceSource.js';
import PlayedBracket from '../components/winner/PlayedBracket.js';
import RunnerUp from '../components/winner/RunnerUp.js';
import ScorePanel from '../components/winner/ScorePanel.js';
import useHandoff from '../hooks/useHandoff.js';
import useNow from '../hooks/useNow.js';
import useServices from '../hooks/useServices.js';
import useSettings from '../hooks/useSettings.js';
import useStartGame from '../hooks/useStartGame.js';
import useSupport from '../hooks/useSupport.js';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { runnerUpOf, shareText, winnerOf } from '../utils/gameSummary.js';
import { directionsLink } from '../utils/placeLinks.js';
import { aboutPlace } from '../utils/supportMail.js';

export default function WinnerScreen({ navigation, route }) {
    const { game, isNewBest } = route.params;
    const { name, emoji } = CATEGORY_LOOKS[game.category];
    const winner = winnerOf(game);
    const runnerUp = runnerUpOf(game);
    const { PlaceMap } = useServices();
    const { unit } = useSettings();
    const now = useNow();
    const handoff = useHandoff();
    const startGame = useStartGame();
    const contactSupport = useSupport();

    const handleDirections = ({ place }) => handoff.open(directionsLink(place, Platform.OS));

    function handlePlayAgain() {
        if (game.mode === 'solo') startGame({ category: game.category });
        else if (game.hosted) startGame({ hosting: true });
        else navigation.navigate('Join');
    }

    const header = <Header title={`${emoji}  ${name} winner`} titleVariant="label" onClose={navigation.goBack} />;
    const footer = (
        <>
            <Button label="Directions" icon={Navigation} onPress={() => handleDirections(winner)} testID="directions" />
            <Columns>
                <Button
                    label="Share"
                    icon={Share}
                    look="quiet"
                    onPress={() => handoff.share(shareText(game))}
                    testID="share"
                />
                <Button
                    label="Play again"
                    icon={RotateCcw}
                    look="quiet"
                    onPress={handlePlayAgain}
                    testID="play-again"
                />
            </Columns>
        </>
    );

    return (
        <Screen header={header} footer={footer} hasFooterRule>
            <PlaceCard
                {...winner}
                emoji={emoji}
                unit={unit}
                nowMs={now.getTime()}
                PlaceMap={PlaceMap}
                onOpenLink={handoff.open}
            />
            {game.scores && <Ranking scores={game.scores} />}
            <ScorePanel game={game} isNewBest={isNewBest} />
            <PlaceSource place={winner.place} onReport={() => contactSupport(aboutPlace(winner.place))} />
            <RunnerUp {...runnerUp} unit={unit} onDirections={() => handleDirections(runnerUp)} />
            <PlayedBracket game={game} />
        </Screen>
    );
}
