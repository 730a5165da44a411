import { useNavigation } from '@react-navigation/native';

/**
 * Every way into a game calls the returned function, with a `category`, `hosting`, or both. The caller's screen
 * stays beneath until the game begins, so a start that fails or is called off returns to it.
 */
export default function useStartGame() {
    const navigation = useNavigation();
    return (request) => navigation.navigate('Start', request);
}
