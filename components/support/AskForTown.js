import Mail from 'lucide-react-native/icons/mail';
import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { aboutFailure, aboutMissingTown } from '../../utils/supportMail.js';
import Row from '../Row.js';
import SupportLink from './SupportLink.js';

/** `town` is the label of the nearest town, or null where there is none. The mail names no other place. */
export default function AskForTown({ town, category, onSupport }) {
    const { name } = CATEGORY_LOOKS[category];
    if (!town)
        return <SupportLink onPress={() => onSupport(aboutFailure(name, 'Too few places, and no town known'))} />;

    return (
        <Row
            icon={Mail}
            title="Ask for my town"
            subtitle={town}
            onPress={() => onSupport(aboutMissingTown(town, name))}
            testID="ask-for-town"
        />
    );
}
