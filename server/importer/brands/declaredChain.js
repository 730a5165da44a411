import { nameWords } from '../../places/twins.js';
import { chainKey } from '../chains.js';
import { knownBrand } from './knownBrands.js';

const BRANCH_NAME = /\s\S+[^本商飯書茶理]店$/;
const BRANCH_PAGE = /\/(locations?|stores|branches|filialen?|standorte?)[/.]/i;

/**
 * The `key` of the chain that a place declares, and whether that `isWorldwide`: by its name or web page, or by the map's
 * word that it is a `branchOf` something, perhaps a `brand` with the Wikidata item `brandId`.
 */
export function declaredChain({ name, isVenue, country, branchOf }, website) {
    const { brand, brandId } = branchOf ?? {};
    const known = knownBrand(brandId, brand ?? (isVenue ? name : ''), country);
    if (!branchOf && !known && !BRANCH_NAME.test(name) && !BRANCH_PAGE.test(website)) return undefined;
    return {
        key: chainKey(nameWords(known?.name ?? brand ?? name.replace(BRANCH_NAME, ''))),
        isWorldwide: known?.isWorldwide,
    };
}
