import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Platform } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ChipButton from '../../components/ChipButton.js';
import Columns from '../../components/Columns.js';
import Header from '../../components/Header.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import TextButton from '../../components/TextButton.js';
import PlaceCard from '../../components/winner/PlaceCard.js';
import useHandoff from '../../hooks/useHandoff.js';
import useServices from '../../hooks/useServices.js';
import useStores from '../../hooks/useStores.js';
import { isHidden } from '../../rules/hiding.js';
import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { palette } from '../../styles/palette.js';
import useRoom from '../../styles/useRoom.js';
import { calendarDate } from '../../utils/format.js';
import { shareText } from '../../utils/gameSummary.js';
import { directionsLink } from '../../utils/placeLinks.js';
import ReportSheet from './ReportSheet.js';

/** What the winner's page and every other place's share. It takes `onBack` or `onClose`, and `action` sits beside Share. */
export default function PlacePage({ entrant, view, action, onOpenPlace, onBack, onClose, children }) {
    const { place } = entrant;
    const { PlaceMap } = useServices();
    const { hidden } = useStores();
    const handoff = useHandoff();
    const { isNarrow, hasLargeText } = useRoom();
    const [isReporting, setReporting] = useState(false);
    const category = !entrant.defeat && !hasLargeText && CATEGORY_LOOKS[view.game.category];

    const report = (
        <ChipButton
            label="Not this one?"
            icon={isNarrow ? null : Flag}
            hue={palette.accentText}
            onPress={() => setReporting(true)}
            testID="report-place"
        />
    );
    const header = (
        <Header
            title={entrant.placing}
            titleVariant={isNarrow ? 'chip' : 'button'}
            subtitle={category && (isNarrow ? category.name : `${category.emoji} ${category.name}`)}
            onBack={onBack}
            onClose={onClose}
            end={report}
        />
    );
    const footer = (
        <>
            <Button
                label="Directions"
                icon={Navigation}
                onPress={() => handoff.open(directionsLink(place, Platform.OS))}
                testID="directions"
            />
            <Columns>
                <Button
                    label="Share"
                    icon={Share}
                    look="quiet"
                    onPress={() => handoff.share(shareText(view.game, entrant))}
                    testID="share"
                />
                {action}
            </Columns>
        </>
    );

    return (
        <>
            <Screen header={header} footer={footer} hasFooterRule>
                {view.isPast && (
                    <AppText
                        variant="small"
                        testID="played-on"
                    >{`Played on ${calendarDate(view.game.startedAt)}`}</AppText>
                )}
                {isHidden(place, view.hiddenIds) && (
                    <Row
                        icon={EyeOff}
                        hue={palette.amber}
                        title="Hidden from your games"
                        end={<TextButton label="Undo" onPress={() => hidden.unhide(place)} testID="unhide" />}
                    />
                )}
                <PlaceCard entrant={entrant} view={view} PlaceMap={PlaceMap} onOpenLink={handoff.open} />
                {children}
            </Screen>
            {isReporting && (
                <ReportSheet
                    entrant={entrant}
                    view={view}
                    onOpenPlace={onOpenPlace}
                    onClose={() => setReporting(false)}
                />
            )}
        </>
    );
}
