// What the "comments" in hours mean to somebody who turns up unannounced.
import { patternOf, spacedWords } from '../wordList.js';
import { OPEN, SHUT, UNSURE } from './steps.js';

function saying(words) {
    const pattern = patternOf(words);
    return (comment) => pattern.test(spacedWords(comment));
}

export const CLOSED_WORDS =
    'off closed geschlossen ruhetag fermé cerrado chiuso fechado gesloten nieczynne выходной 定休日 定休';

const saysClosed = saying(CLOSED_WORDS);
const namesAppointment =
    saying(`appointment* appt* arrangement* request vereinbarung terminvereinbarung absprache anfrage anmeldung voranmeldung termin
    rendez_vous rdv demande cita citas appuntament* richiesta afspraak aanvraag marcação agendamento umówieniu
    uzgodnieniu dohod* domluv* objednáv* avtale aftale överenskommelse sopimuksen randevu* egyeztet* bejelentkez*
    programare dogovor* ραντεβού запис* договор* домовлен* 予約制 要予約 预约 預約 예약제`);
const namesBooking = saying('reserv* booking* prenotazione брон* 予約');
const insists = saying(`only required essential mandatory nur erforderlich uniquement seulement sur obligat* solo previa
    su obbligatoria somente apenas alleen uitsluitend tylko только のみ 完全`);
const waives = saying(`no not without recommended advised preferred walk_in* ohne kein* empfohlen erwünscht sans
    conseillé* recommandé* sin senza consigliata gradita sem zonder без 不要`);
const addsToHours =
    saying(`and or also other otherwise outside group* tour* und oder sowie auch sonst gruppen führung* et ou
    groupes y o e anche en of и или`);

function needsAppointment(comment) {
    return (namesAppointment(comment) || (namesBooking(comment) && insists(comment))) && !waives(comment);
}

const isRemark = ({ comment, namesDays, hasTimes, state }) => comment && !namesDays && !hasTimes && state !== SHUT;
const withoutWalkIns = (rule) => ({ ...rule, ranges: [] });

function withOwnComment(rule) {
    const { comment, hasTimes, state } = rule;
    if (!comment || state === SHUT) return rule;
    // 'Su "closed"', where more words could be "closed in winter".
    if (!/\s/.test(comment) && saysClosed(comment)) return { ...rule, state: SHUT };
    if (!needsAppointment(comment)) return hasTimes ? rule : { ...rule, state: UNSURE };
    // 'Mo-Fr 10:00-18:00 "and by appointment"'
    if (hasTimes && addsToHours(comment) && !insists(comment)) return { ...rule, state: OPEN };
    // '"Tue-Sat 11-6 and by appointment"'
    return addsToHours(comment) && /\d/.test(comment) ? { ...rule, state: UNSURE } : withoutWalkIns(rule);
}

/** A remark after ";" is about the stated hours. After "||" it is about the times between, which stay closed. */
function withRemark(rule, { comment, separator }) {
    if (separator === '||' || rule.state === SHUT) return rule;
    if (!needsAppointment(comment)) return { ...rule, state: UNSURE };
    return insists(comment) && !addsToHours(comment) ? withoutWalkIns(rule) : rule;
}

/** Parsed rules, in which time that needs an appointment is closed. */
export function withCommentsHeeded(rules) {
    const stated = rules.filter((rule) => !isRemark(rule));
    if (stated.every(({ state }) => state === SHUT)) return [...rules.filter(isRemark), ...stated].map(withOwnComment);
    return stated.map((rule) => rules.filter(isRemark).reduce(withRemark, withOwnComment(rule)));
}
