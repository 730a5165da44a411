import { patternOf, spacedWords } from '../../wordList.js';
import { SUBJECT_WORDS } from './subjectSelectors.js';

// What a name gives away where tags are silent. The tables read these as `@says=topic`.
const TOPICS = {
    adult: 'adult adults xxx porn* eroti* sex sexkino peep_show эротич* 成人',
    animals: 'cat_cafe dog_cafe owl_cafe katzencafé café_des_chats котокафе 猫カフェ ねこカフェ ふくろうカフェ',
    board_games: 'board_game* game_cafe games_cafe',
    botany: 'botani* arboretum ботанич* 植物園',
    breakfast: 'breakfast brunch frühstück* desayuno* colazione завтрак* бранч*',
    brewing: 'brewing brewery brewpub brewhouse brauerei brauhaus brouwerij bryggeri birrificio pivovar пивоварня',
    bridge: 'bridge pont ponte puente brücke мост',
    cabaret: 'cabaret burlesque кабаре',
    casino: 'casino spielbank казино',
    children: 'child* kids young youth kinder* enfant* jeunesse infantil ragazzi детск* юнош* молодежи 児童 こども',
    cocktails: 'cocktail* coctel* коктейл* カクテル',
    coffee: 'coffee espresso roaster* kaffee* кофе* コーヒー 珈琲',
    concerts: 'concert* philharmon* symphony konzert* auditori* филармон* концерт* капелла',
    deli: 'deli delicatessen',
    district: 'historic_district',
    flagship: 'central main national zentral* центральная 中央図書館',
    flea: 'flea flohmarkt puces pulci rastro antique* блошин* 蚤の市',
    hookah: 'hookah shisha кальян*',
    indoors: 'indoor',
    institution: `universit* universidad* college school campus faculty institut* academy hospital medical student*
        hochschul* univ schule école escuela escola scuola университет* институт* школ* академи* больниц* 大学 学校 病院`,
    jazz: 'jazz джаз* ジャズ',
    juice: 'juice smoothie*',
    karaoke: 'karaoke караоке カラオケ',
    kebabs: 'kebab* döner shawarma',
    memorial: 'memorial plaque grave denkmal памятник',
    oddities: 'oddities curiosities kuriosit* magic parasit* superhero* аномалий великан*',
    office: 'ltd llc gmbh administrative box_office ticket_office tours',
    open_air: 'open_air outdoor amphi* plein_air freiluft* freilicht* drive_in',
    passengers: 'first_class_lounge business_lounge business_premier departure_lounge airport_lounge',
    pastries: 'bakery granja xocolat* chocolat* pâtisserie pastisseria pasticceria pastelería croissant*',
    piano: 'piano pianos pianobar',
    pitches: 'playground play_area sports_field sports_ground recreation_cent* piscina spielplatz',
    public: `public* pubblica publique branch community municipal* comunal* civica council borough county stadt* bücherei médiathèque
        районная городская публичная 区立 市立 町立 都立 県立 府立`,
    quick_food: `fast_food street_food takeaway take_out express snack* canteen cafeteria mensa kantine imbiss buffet deli
        diner bakery burger* kebab gyro* sandwich* bagel* noodle* ramen soup* poke chicken taqueria столовая буфет 食堂
        定食 bento baguette* bowl* roll rolls pho pizza cafe fish_bar frankfurt ラーメン らーめん`,
    promenade:
        'promenade boardwalk esplanade riverwalk river_walk embankment quai lungomare lungolago malecón paseo passeig набережная',
    records: 'record* vinyl disc* disk* disque* platten* винил* пластин* レコード ディスク',
    rooftop: 'rooftop roof_terrace roof_garden sky_bar',
    speakeasy: 'speakeasy speak_easy спикизи',
    sports: 'sports_bar sport_bar sports_pub спорт_бар',
    square: 'square plaza place piazza piazzale placa praca largo *platz *plein *torg* plac namesti площадь 広場',
    stand_up: 'comedy_club comedy_store comedy_cellar stand_up improv стендап',
    stationery: 'paper stationery schreibwaren papeterie cartoleria пвз',
    steps: 'steps stair* *treppe* *stiege escalier* escalera* escalinata escada* scala scalinata *trap *trappa* schody лестница 階段',
    striptease:
        'strip_bar strip_club striptease centerfold* showgirls gentlemen_s_club lap_danc* table_dance topless стриптиз* стрип',
    tiki: 'tiki',
    tower: 'tower observatory torre turm башня タワー',
    truck: 'truck food_cart',
    vintage: 'vintage винтаж* 古着',
    wine: 'wine* vin vins vino* vini enoteca wein* винн* вино винотека ワイン',
};

const PATTERNS = new Map(
    Object.entries({ ...TOPICS, ...SUBJECT_WORDS }).map(([topic, list]) => [topic, patternOf(list)]),
);

/** The topics that some texts mention. Each is looked for only when asked about. */
export class Wording {
    constructor(texts) {
        this.texts = texts;
        this.words = null;
    }

    has(topic) {
        return PATTERNS.get(topic).test((this.words ??= spacedWords(this.texts.join(' ').trimEnd())));
    }
}
