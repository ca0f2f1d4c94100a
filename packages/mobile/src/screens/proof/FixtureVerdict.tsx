import type { Criterion, Proof } from '@football-filter/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { MutedText, Panel, Text, useIsCramped } from '@/components/common';
import { StarToggle } from '@/components/favourites/StarToggle';
import { MatchRow } from '@/components/matches/MatchRow';
import { useFormats } from '@/hooks/useFormats';
import { useLiveMatch } from '@/hooks/useLiveMatch';
import { useLivePolling } from '@/hooks/useLivePolling';
import { space, useAppTheme } from '@/styles';
import { FailedCriterion } from './FailedCriterion';

interface FixtureVerdictProps {
    proof: Proof;
    criteria: readonly Criterion[];
    onShow(position: number): void;
}

/** The fixture, and whether it meets the filter as a whole. */
export function FixtureVerdict({ proof, criteria, onShow }: FixtureVerdictProps): ReactElement {
    const { match, passed } = proof;
    const { t } = useTranslation();
    const formats = useFormats();
    const { fill, text } = useAppTheme().tints[passed ? 'pass' : 'fail'];
    const cramped = useIsCramped();
    const live = useLiveMatch(match);
    useLivePolling(useMemo(() => [match], [match]));

    const total = criteria.length;
    const failed = proof.criteria.flatMap((evidence, position) => (evidence.passed ? [] : [position]));
    const failure = total === 1 ? t('proof.failsOnly') : t('proof.fails', { count: failed.length, total });

    return (
        <Panel style={styles.panel}>
            <View style={styles.details}>
                <MutedText variant="labelMedium">{`${match.leagueName} · ${formats.country(match.countryCode)}`}</MutedText>
                <MutedText variant="labelMedium">{formats.day(match)}</MutedText>
            </View>
            <MatchRow match={live} narrow={cramped} trailing={<StarToggle match={live} />} />
            <View style={[styles.verdict, { backgroundColor: fill }]}>
                <Icon source={passed ? 'check-circle' : 'close-circle'} size={20} color={text} />
                <Text role="heading" variant="titleSmall" style={[styles.words, { color: text }]}>
                    {passed ? t('proof.meets', { count: total }) : failure}
                </Text>
            </View>
            {total > 1 &&
                failed.map((position) => (
                    <FailedCriterion
                        key={position}
                        position={position}
                        criterion={criteria[position]}
                        evidence={proof.criteria[position]}
                        onPress={() => onShow(position)}
                    />
                ))}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: 0, gap: 0 },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: space.m,
        paddingHorizontal: space.page,
        paddingTop: space.m,
    },
    verdict: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.page, paddingVertical: 10 },
    words: { flex: 1 },
});
