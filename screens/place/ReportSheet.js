import Mail from 'lucide-react-native/icons/mail';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Sheet from '../../components/Sheet.js';
import MailDetails from '../../components/support/MailDetails.js';
import NextBest from '../../components/support/NextBest.js';
import ReasonList from '../../components/support/ReasonList.js';
import TextButton from '../../components/TextButton.js';
import { REASON_WORDS } from '../../constants/hideReasons.js';
import useHandoff from '../../hooks/useHandoff.js';
import useServices from '../../hooks/useServices.js';
import useStores from '../../hooks/useStores.js';
import useSupport from '../../hooks/useSupport.js';
import { nextBest } from '../../rules/standings.js';
import { space } from '../../styles/spacing.js';
import { entrantsOf } from '../../utils/gameSummary.js';
import { osmLink } from '../../utils/placeLinks.js';
import { aboutPlace } from '../../utils/supportMail.js';

/** "Not this one?": asks why, hides the place, and ends with somewhere else to go. */
export default function ReportSheet({ entrant, view, onOpenPlace, onClose }) {
    const { place, emoji } = entrant;
    const { hidden } = useStores();
    const { copy } = useServices().handoff;
    const handoff = useHandoff();
    const [reason, setReason] = useState(null);
    // iOS presents one modal at a time, so the mail's details show in this one.
    const [mail, setMail] = useState(null);
    const contactSupport = useSupport(setMail);

    function handleChoose(chosen) {
        hidden.hide({ ...place, emoji, reason: chosen });
        setReason(chosen);
    }

    function handleUndo() {
        hidden.unhide(place);
        onClose();
    }

    function handleOpen(other) {
        onClose();
        onOpenPlace(other);
    }

    if (!reason) {
        return (
            <Sheet title="What's wrong with it?" onClose={onClose}>
                <ReasonList onChoose={handleChoose} />
            </Sheet>
        );
    }

    if (mail) {
        return (
            <Sheet title="Write to us" onClose={onClose}>
                <MailDetails mail={mail} onCopy={copy} onDone={() => setMail(null)} />
            </Sheet>
        );
    }

    const isFault = REASON_WORDS[reason].opening !== null;
    const handleTell = () => contactSupport(aboutPlace(entrant, reason, Date.now()));

    return (
        <Sheet title="You won't be dealt it again" onClose={onClose}>
            <NextBest
                entrant={nextBest(entrantsOf(view.game), view.hiddenIds, view.nowMs)}
                view={view}
                onOpen={handleOpen}
            />
            <View style={styles.pair}>
                {isFault && (
                    <View style={styles.grow}>
                        <Button
                            label="Tell Support"
                            icon={Mail}
                            look="quiet"
                            onPress={handleTell}
                            testID="tell-support"
                        />
                    </View>
                )}
                <View style={styles.grow}>
                    <Button label="Undo" icon={Undo2} look="quiet" onPress={handleUndo} testID="undo-hide" />
                </View>
            </View>
            {isFault && osmLink(place) && (
                <TextButton
                    role="link"
                    label="Fix it on OpenStreetMap"
                    onPress={() => handoff.open(osmLink(place))}
                    testID="open-osm"
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap, marginTop: space.hair },
    grow: { flexGrow: 1 },
});
