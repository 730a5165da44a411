import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Failure from '../components/Failure.js';
import Screen from '../components/Screen.js';
import useSupport from '../hooks/useSupport.js';

export default function CrashScreen({ error, onRetry }) {
    return (
        <Screen>
            <Failure
                icon={TriangleAlert}
                topic="The app crashed"
                title="Something broke"
                text="That one is on us. Your saved games are safe."
                error={error}
                onRetry={onRetry}
                onSupport={useSupport()}
            />
        </Screen>
    );
}
