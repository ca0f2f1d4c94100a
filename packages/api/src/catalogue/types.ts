export type TieBreak = 'goalDifference' | 'headToHead' | 'goalDifferenceThenHeadToHead';

export interface CatalogueLeague {
    id: string;
    name: string;
    countryCode: string;
    timeZone: string;
    kind: 'league' | 'cup';
    /** `calendar` seasons read `2025`, and `split` ones `2025/26`. */
    seasonKind: 'calendar' | 'split';
    tieBreak: TieBreak;
    /** What files call it: titles, file names and division codes. */
    knownAs: readonly string[];
}
