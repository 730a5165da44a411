import { kindOf } from '../../../rules/kinds.js';
import { compileHours } from '../../hours/compile.js';
import { applyCorrections } from '../../places/corrections.js';
import { dateOf, printTable } from '../output.js';

/** As the options that would make them again. */
function changesText({ hide, hours, point, kind, name }) {
    const quoted = (text) => `'${text.replaceAll("'", "'\\''")}'`;
    const options = [
        hide && '--hide',
        hours && `--hours ${quoted(hours)}`,
        point && `--point=${point.lat},${point.lng}`,
        kind && `--kind ${kind}`,
        name && `--name ${quoted(name)}`,
    ];
    return options.filter(Boolean).join(' ');
}

export function printCorrections(corrections) {
    printTable(
        corrections.map(({ madeAt, place, changes }) => [
            dateOf(madeAt),
            place.providerId,
            place.name,
            changesText(changes),
        ]),
    );
}

/** A place as its corrections leave it, and then those corrections. */
export function printPlace(mapped, corrections) {
    const served = applyCorrections(mapped, corrections);
    const place = served ?? mapped;
    const hoursText = place.hours ? compileHours(place.hours)?.lines : place.hoursText;
    const made = corrections.map(({ madeAt, changes }) => `${dateOf(madeAt)}  ${changesText(changes)}`);
    const fields = {
        Name: [place.name],
        Id: [place.providerId, ...(place.formerIds ?? []).map((id) => `${id} (former)`)],
        Served: [served ? `Yes, from ${place.region}` : 'No, it is hidden'],
        Kind: [`${kindOf(place).label} (${place.types[0]}), in ${place.categories.join(', ')}`],
        Point: [`${place.lat},${place.lng}`],
        Address: [place.address],
        Hours: hoursText ?? ['Unknown'],
        Corrections: made.length ? made : ['None'],
    };
    printTable(Object.entries(fields).flatMap(([label, lines]) => lines.map((line, at) => [at ? '' : label, line])));
}
