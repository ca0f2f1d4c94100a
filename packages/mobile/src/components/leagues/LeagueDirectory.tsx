import type { ListedLeague } from '@football-filter/shared';
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CountryGroup } from '@/i18n/groupByCountry';
import { centredColumn, space } from '@/styles';
import { FoundList, Text, ToneChip } from '../common';
import { countryLines, pinnedLines, teamLines, type DirectoryLine } from './directoryLines';
import { LeagueListRow } from './LeagueListRow';
import { TeamListRow, type FoundTeam } from './TeamListRow';

type ListParts = Pick<FlashListProps<DirectoryLine>, 'ListHeaderComponent' | 'ListEmptyComponent' | 'onRefresh'>;

interface LeagueDirectoryProps extends ListParts {
    countries: CountryGroup<ListedLeague>[];
    /** Without it, the rows only follow their downloads. */
    browsing?: {
        /** What the countries and teams were found by. */
        search: string;
        pinned: readonly ListedLeague[];
        teams: readonly FoundTeam[];
    };
}

/** A pin adds a row further up, which must not move the one under the finger. */
const HOLD_ROWS = { disabled: false };
const LET_ROWS_MOVE = { disabled: true };

const keyOf = ({ id }: DirectoryLine): string => id;
const typeOf = ({ type }: DirectoryLine): string => type;

function Heading({ title, flag, own }: Extract<DirectoryLine, { type: 'heading' }>): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.heading}>
            {flag && (
                <Text aria-hidden variant="titleMedium">
                    {flag}
                </Text>
            )}
            <Text role="heading" variant="titleSmall" style={styles.name}>
                {title}
            </Text>
            {own && <ToneChip icon="map-marker" label={t('leagues.ownCountry')} />}
        </View>
    );
}

/** Leagues by country. Each row follows its own download, so the list itself is still while they arrive. */
export function LeagueDirectory({ countries, browsing, ...list }: LeagueDirectoryProps): ReactElement {
    const { t } = useTranslation();
    const lines = useMemo(() => {
        if (!browsing) return countryLines(countries);
        if (browsing.search) return [...countryLines(countries), ...teamLines(t('leaders.boards.teams'), browsing.teams)];
        return [
            ...countryLines(countries.filter(({ own }) => own)),
            ...pinnedLines(t('leagues.mine'), browsing.pinned),
            ...countryLines(countries.filter(({ own }) => !own)),
        ];
    }, [countries, browsing, t]);

    const search = browsing?.search ?? '';
    // Held at once, a cleared search would stay at the league that it had found.
    const searchBefore = useDeferredValue(search);
    const downloadOnly = !browsing;
    const renderLine = useCallback(
        ({ item: line }: { item: DirectoryLine }) => (
            <View style={styles.line}>
                {line.type === 'heading' && <Heading {...line} />}
                {line.type === 'league' && <LeagueListRow {...line} downloadOnly={downloadOnly} />}
                {line.type === 'team' && <TeamListRow {...line} />}
            </View>
        ),
        [downloadOnly]
    );
    return (
        <FoundList
            search={search}
            {...list}
            data={lines}
            renderItem={renderLine}
            keyExtractor={keyOf}
            getItemType={typeOf}
            maintainVisibleContentPosition={search || searchBefore ? LET_ROWS_MOVE : HOLD_ROWS}
            refreshing={false}
            tabIndex={0}
            contentContainerStyle={styles.list}
        />
    );
}

const styles = StyleSheet.create({
    list: { paddingBottom: space.section },
    line: { ...centredColumn, paddingHorizontal: space.page },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: space.s,
        paddingTop: space.page,
        paddingBottom: space.s,
    },
    name: { flexShrink: 1 },
});
