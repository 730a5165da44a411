import Ban from 'lucide-react-native/icons/ban';
import Endless from 'lucide-react-native/icons/infinity';
import Users from 'lucide-react-native/icons/users';
import { palette } from '../../styles/palette.js';
import PointsCard from '../PointsCard.js';

const BENEFITS = [
    { icon: Endless, hue: palette.accentText, text: 'Unlimited games' },
    { icon: Ban, hue: palette.teal, text: 'No ads' },
    { icon: Users, hue: palette.lemon, text: 'Host Group Sessions' },
];

export default function Benefits({ title }) {
    return <PointsCard title={title} points={BENEFITS} />;
}
