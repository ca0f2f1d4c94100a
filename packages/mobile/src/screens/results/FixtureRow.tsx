import type { MatchSummary, Subject } from '@football-filter/shared';
import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToneChip } from '@/components/common';
import { StarToggle } from '@/components/favourites/StarToggle';
import { MatchRow } from '@/components/matches/MatchRow';
import { useLiveMatch } from '@/hooks/useLiveMatch';
import { space } from '@/styles';
import { RowValues } from './RowValues';
import type { RowReader } from './useRowReader';

interface FixtureRowProps {
    match: MatchSummary;
    reader: RowReader;
    /** Whether the values stand beside the teams, under a heading that names them. */
    inColumn?: boolean;
}

/** A match with every value, or a miss with those that failed. */
export const FixtureRow = memo(function FixtureRow({ match, reader, inColumn }: FixtureRowProps): ReactElement | null {
    const live = useLiveMatch(match);
    const reading = useMemo(() => reader.read(match), [reader, match]);
    if (!reading) return null;

    const listed = inColumn ? [] : reading.values;
    const valueOf = (side: Subject): ReactElement => {
        const own = reading.values.find(({ team }) => team === side);
        return own ? <ToneChip label={own.value} style={styles.cell} /> : <View style={styles.cell} />;
    };

    return (
        <MatchRow
            match={live}
            beside={inColumn ? valueOf : undefined}
            values={listed.length + reading.warnings.length > 0 && <RowValues {...reading} values={listed} sides={reader.sides} />}
            valuesLabel={reading.spoken}
            trailing={<StarToggle match={live} />}
            onPress={() => router.navigate({ pathname: '/proof/[id]', params: { id: match.id } })}
        />
    );
});

const styles = StyleSheet.create({
    cell: { minWidth: 44, marginLeft: space.xs, paddingHorizontal: space.xs },
});
