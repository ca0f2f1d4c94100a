import type { TieBreak } from '@football-filter/shared';

export type Category = 'men' | 'women' | 'reserve' | 'youth';

/** A competition that the catalogue lists, or one that `leagueFor` has described in the same terms. Plain JSON. */
export interface CatalogueLeague {
    id: string;
    name: string;
    countryCode: string;
    timeZone: string;
    kind: 'league' | 'cup';
    category: Category;
    /** 1 for a top division. `null` for a cup, and where nobody has said. */
    tier: number | null;
    /** `calendar` seasons read `2025`, and `split` ones `2025/26`. */
    seasonKind: 'calendar' | 'split';
    tieBreak: TieBreak;
    /** What files and people call it: titles, file names and division codes. */
    knownAs: readonly string[];
}

/** What a source says of a competition. */
export interface LeagueMention {
    name: string;
    countryCode: string;
    /** `api-football:39`. */
    providerId?: string;
    tier?: number;
    women?: boolean;
    kind?: CatalogueLeague['kind'];
    seasonKind?: CatalogueLeague['seasonKind'];
}
