import { kindOf } from '../../../rules/kinds.js';
import { nameWords } from '../../places/twins.js';
import { chainKey } from '../chains.js';
import { knownBrand } from './knownBrands.js';

const BRANCH_NAME = /\s\S+[^本商飯書茶理]店$/;
const BRANCH_PAGE = /\/(locations?|stores|branches|filialen?|standorte?)[/.]/i;

/**
 * The `key` of the chain that a place declares, by its tags, name or web page, and whether that `isWorldwide`. `words`
 * are its name's.
 */
export function declaredChain(record, tags, words, country) {
    const { name, website } = record;
    const { brand, 'brand:wikidata': brandId, branch } = tags;
    const known = knownBrand(brandId, brand ? nameWords(brand) : kindOf(record).isVenue ? words : [], country);
    const isBranch = brand || brandId || branch || known || BRANCH_NAME.test(name) || BRANCH_PAGE.test(website);
    if (!isBranch) return undefined;
    return {
        key: chainKey(nameWords(known?.name ?? brand ?? name.replace(BRANCH_NAME, ''))),
        isWorldwide: known?.isWorldwide,
    };
}
