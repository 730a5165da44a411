import { fold } from '../../rules/text.js';

const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** A regular expression's source for a list of words in folded text. `_` is a space and `*` any further letters. */
export function anyOf(list) {
    const words = fold(list).match(/\S+/g);
    const spaced = words.filter((word) => !UNSPACED_SCRIPT.test(word)).join('|');
    const whole = `(?<!\\p{L})(?:${spaced.replaceAll('*', '\\p{L}*').replaceAll('_', '\\P{L}*')})(?!\\p{L})`;
    return `(?:${[whole, ...words.filter((word) => UNSPACED_SCRIPT.test(word))].join('|')})`;
}

// What a name gives away where tags are silent. The tables read these as `@says=topic`.
const TOPICS = {
    animals: 'cat_cafe dog_cafe owl_cafe katzencafé café_des_chats котокафе 猫カフェ ねこカフェ ふくろうカフェ',
    art: 'art arts arte kunst* художествен* 美術館 アート',
    board_games: 'board_game* game_cafe games_cafe',
    cabaret: 'cabaret burlesque кабаре',
    canteen: 'canteen cafeteria refectory mensa kantine buffet deli diner express snack* столовая буфет 食堂',
    casino: 'casino spielbank казино',
    children: 'child* kids youth kinder* enfant* jeunesse infantil ragazzi детск* 児童 こども',
    cocktails: 'cocktail* speakeasy coctel* коктейл* カクテル',
    coffee: 'coffee espresso roaster* kaffee* кофе* コーヒー 珈琲',
    concerts: 'concert* philharmon* symphony konzert* auditori* филармон* концерт* капелла',
    deli: 'deli delicatessen',
    flea: 'flea flohmarkt puces pulci rastro antique* блошин* 蚤の市',
    history: 'history historic* histoire historia stori* geschichte heritage истори* 歴史 郷土',
    hookah: 'hookah shisha кальян*',
    institution: `universit* universidad* college school campus faculty institut* academy hospital medical student*
        hochschul* schule école escuela escola scuola университет* институт* школ* академи* больниц* 大学 学校 病院`,
    jazz: 'jazz джаз* ジャズ',
    karaoke: 'karaoke караоке カラオケ',
    nature: 'natural zoolog* geolog* oceanograph* naturkunde* зоологи* минералоги*',
    oddities: `illusion* illusioni wax torture oddities curiosities selfie toy magic
        иллюзий восковых пыток аномалий`,
    promenade: 'promenade boardwalk esplanade lungomare malecón paseo_marítimo',
    records: 'record* vinyl disc* disk* disque* platten* винил* пластин* レコード ディスク',
    rooftop: 'rooftop roof_terrace roof_garden sky_bar',
    sports: 'sports_bar sport_bar sports_pub спорт_бар',
    stand_up: 'comedy_club comedy_store comedy_cellar stand_up improv стендап',
    tiki: 'tiki',
    wine: 'wine* vin vins vino* vini enoteca wein* винн* вино винотека ワイン',
};

const PATTERNS = Object.entries(TOPICS).map(([topic, list]) => [topic, new RegExp(anyOf(list), 'u')]);

export function topicsIn(text) {
    const folded = fold(text);
    return PATTERNS.filter(([, pattern]) => pattern.test(folded)).map(([topic]) => topic);
}
