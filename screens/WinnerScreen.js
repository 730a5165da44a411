import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Button from '../components/Button.js';
import Ranking from '../components/group/Ranking.js';
import GroupVotes from '../components/winner/GroupVotes.js';
import OtherPlaces from '../components/winner/OtherPlaces.js';
import PlaceSource from '../components/winner/PlaceSource.js';
import ScorePanel from '../components/winner/ScorePanel.js';
import useGameView from '../hooks/useGameView.js';
import useStartGame from '../hooks/useStartGame.js';
import { winnerOf } from '../utils/gameSummary.js';
import PlacePage from './place/PlacePage.js';

/** Its params are an outcome, or `{ game, isFromHistory }`. */
export default function WinnerScreen({ navigation, route }) {
    const { game, isNewBest } = route.params;
    const view = useGameView(route.params);
    const startGame = useStartGame();

    const handleOpenPlace = ({ id }) => navigation.navigate('Place', { ...route.params, placeId: id });

    function handlePlayAgain() {
        if (game.mode === 'solo' || game.hosted) startGame({ category: game.category, hosting: game.hosted });
        else navigation.navigate('Join');
    }

    const playAgain = game.category && (
        <Button label="Play again" icon={RotateCcw} look="quiet" onPress={handlePlayAgain} testID="play-again" />
    );

    return (
        <PlacePage
            entrant={winnerOf(game)}
            view={view}
            onClose={navigation.goBack}
            action={playAgain}
            onOpenPlace={handleOpenPlace}
        >
            <ScorePanel game={game} isNewBest={isNewBest} />
            {game.scores && <Ranking scores={game.scores} />}
            <OtherPlaces view={view} onOpen={handleOpenPlace} />
            {game.mode === 'group' && <GroupVotes game={game} />}
            <PlaceSource places={game.places} />
        </PlacePage>
    );
}
