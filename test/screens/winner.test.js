import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { recordNameOf } from '../../stores/gameRecord.js';
import { KNOWN_MURAL, detailedGame, guestGame, storedGame, storedOldGames, storedRow } from '../support/playedGames.js';
import { lastOpenedLink, launch, playToWinner, press, skipReveal } from './phone.js';

const HIDDEN_TOO = { includeHiddenElements: true };
const chips = () => screen.getByTestId('place-chips');

async function openFromHistory(rows) {
    await AsyncStorage.multiSet(Object.entries(rows));
    await launch();
    await press('open-history');
    await press('history-row');
}

test('a fresh winner gives the walk. iOS shows the map, and Android with no maps key plots the player', async () => {
    await launch();
    await playToWinner();
    expect(chips()).toHaveTextContent(/^\d+ min walk/);

    const map = screen.getByTestId(Platform.select({ ios: 'native-map', android: 'place-plot' }), HIDDEN_TOO);
    if (Platform.OS === 'android') fireEvent(map, 'layout', { nativeEvent: { layout: { width: 300, height: 160 } } });
    expect(screen.queryAllByText('You', HIDDEN_TOO)).toHaveLength(Platform.select({ ios: 0, android: 1 }));
});

test('a winner from History says what it is, and dates its distance', async () => {
    await openFromHistory(storedGame(detailedGame()));

    expect(screen.getByTestId('place-facts')).toHaveTextContent('Ramen restaurant · $ · Seats outside');
    expect(screen.getByTestId('played-on')).toHaveTextContent(/202[56]$/);
    expect(chips()).toHaveTextContent(/^100 m away on .*202[56]$/);
    expect(screen.getByTestId('opening-hours')).toHaveTextContent(/Sat–Sun/);
    expect(screen.getAllByTestId('pick-time')).toHaveLength(7);
    expect(screen.getAllByTestId('other-place')[0]).toHaveTextContent(/Fixture Diner 2Runner-up · Ramen$/);
});

test('History keeps an unscratched winner secret, and leads to its scratch card', async () => {
    const game = detailedGame();
    const unrevealedGame = { name: recordNameOf(game), category: game.category };
    await openFromHistory({ ...storedGame(game), ...storedRow('progress', { unrevealedGame }, 1) });
    expect(screen.queryByText(/Fixture Diner/, HIDDEN_TOO)).toBeNull();

    await skipReveal();
    await press('back');
    expect(screen.queryByTestId('waiting-winner')).toBeNull();
    await press('open-history');
    expect(screen.getByTestId('history-row')).toHaveTextContent(/Fixture Diner 1/);
});

test('only the reactions that were earned are listed', async () => {
    const game = detailedGame();
    const matchups = game.matchups.map((matchup, at) => ({ ...matchup, reaction: at < 2 ? 'GUT_INSTINCT' : null }));
    await openFromHistory(storedGame({ ...game, matchups }));
    expect(screen.getByTestId(/^tally-/)).toHaveTextContent('GUT INSTINCT ×2');
});

test('a theatre with no hours, site or phone warns twice, and can still be looked up', async () => {
    jest.setSystemTime(Date.parse('2027-03-10T06:00:00Z'));
    const bare = { types: ['theatre'], website: null, phone: null, hoursText: null, openSpans: null };
    await openFromHistory(storedGame(detailedGame(bare)));
    expect(chips()).toHaveTextContent(/Usually shut now.*Needs a ticket/);

    await press(/Look it up/);
    expect(lastOpenedLink().protocol).toBe(Platform.select({ ios: 'https:', android: 'geo:' }));
    expect(lastOpenedLink().searchParams.get('q')).toBe('Fixture Diner 1, 1 Fixture Street');
});

test('a mural says what it is known for, whose words those are, and how long the daylight lasts', async () => {
    jest.setSystemTime(Date.parse('2027-03-10T12:00:00Z'));
    await openFromHistory(storedGame(detailedGame(KNOWN_MURAL)));
    expect(screen.getByTestId('place-headline')).toHaveTextContent('Giant owl mural: painted across six floors');
    expect(chips()).toHaveTextContent(/Daylight until/);
    expect(screen.getByText(/Model-written starter set/)).toBeOnTheScreen();
});

test('a museum with no hours says that this is a usual hour, and never that it is open', async () => {
    jest.setSystemTime(Date.parse('2027-03-10T13:00:00Z'));
    await openFromHistory(storedGame(detailedGame({ types: ['museum'], hoursText: null, openSpans: null })));
    expect(chips()).toHaveTextContent(/No hours listed.*usual hours/);
    expect(chips()).not.toHaveTextContent(/open/i);
});

test("a guest sees their own vote beside the group's, and distances from the host", async () => {
    await openFromHistory(storedGame(guestGame()));
    const votes = screen.getAllByTestId('group-vote');

    expect(votes[0]).toHaveAccessibleName('The group: Fixture Diner 1. Your vote: Fixture Diner 2');
    expect(votes[1]).toHaveAccessibleName('The group: Fixture Diner 1. Your vote: The same');
    expect(votes[3]).toHaveAccessibleName('The group: Fixture Diner 1. Your vote: No vote');
    expect(chips()).toHaveTextContent(/^Under 500 m from the host/);
});

test('a place of which an old game kept only the name says so, and is found by that name', async () => {
    await openFromHistory(storedOldGames(1));
    await press(/Fixture Diner 8/);

    expect(screen.getByTestId('place-address')).toHaveTextContent(/weren't kept/);
    expect(screen.getByTestId('place-facts')).toHaveTextContent('Teaser number 8 · $');
    expect(screen.queryByText('No hours listed')).toBeNull();
    await press('directions');
    expect(lastOpenedLink().searchParams.get('q')).toBe('Fixture Diner 8');
});

test('a game that has lost every field but its ids still opens, and can be reported', async () => {
    const game = detailedGame();
    const only = (kept) => (whole) =>
        Object.fromEntries(Object.entries(whole).map(([field, value]) => [field, field === kept ? value : -1e300]));
    const wreck = {
        ...only('winnerPlaceId')(game),
        cards: game.cards.map(only('placeId')),
        places: game.places.map(only('id')),
    };
    await openFromHistory(storedRow(recordNameOf(game), wreck, 2));
    expect(screen.queryByText(/undefined|null|NaN|Invalid/)).toBeNull();

    for (const step of ['report-place', 'reason-card', 'see-next-best']) await press(step);
    expect(screen.getByTestId('winner-name')).toHaveTextContent('Unnamed place');
    expect(screen.queryByText(/undefined|null|NaN|Invalid/)).toBeNull();
});

test('hiding one place after another walks down the bracket, and Settings brings any back', async () => {
    await openFromHistory(storedGame(detailedGame()));
    for (let seed = 2; seed <= 8; seed += 1) {
        for (const step of ['report-place', 'reason-taste', 'see-next-best']) await press(step);
        expect(screen.getByTestId('winner-name')).toHaveTextContent(`Fixture Diner ${seed}`);
    }
    for (const step of ['report-place', 'reason-taste']) await press(step);
    expect(screen.getByText(/Every other place/)).toBeTruthy();
    expect(screen.queryByTestId(/tell-support|open-osm/)).toBeNull();

    for (const step of ['undo-hide', 'back', 'back', 'back', 'open-settings', 'open-hidden']) await press(step);
    expect(screen.getAllByTestId('hidden-place')).toHaveLength(7);
    fireEvent.press(screen.getByLabelText('Bring back Fixture Diner 3'));
    expect(screen.queryByText('Fixture Diner 3')).toBeNull();
});

test('a name in another script keeps its Latin one where another place is offered or named', async () => {
    const game = detailedGame();
    const places = game.places.map((place, at) => ({ ...place, name: `Закусочная ${at + 1}`, nameEn: place.name }));
    await openFromHistory(storedGame({ ...game, places }));
    for (const step of ['report-place', 'reason-taste']) await press(step);
    expect(screen.getByTestId('see-next-best')).toHaveAccessibleName('See Закусочная 2 (Fixture Diner 2)');

    await press('see-next-best');
    expect(screen.getByText('It lost to Закусочная 1 (Fixture Diner 1).')).toBeTruthy();
});

test("Android's Back closes the sheet, and the page says that its place is hidden", async () => {
    await openFromHistory(storedGame(detailedGame()));
    for (const step of ['report-place', 'reason-spot', 'open-osm']) await press(step);
    expect(lastOpenedLink().href).toBe('https://www.openstreetmap.org/node/1');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByTestId('tell-support')).toBeNull();
    await press('unhide');
    expect(screen.queryByText('Hidden from your games')).toBeNull();
});
