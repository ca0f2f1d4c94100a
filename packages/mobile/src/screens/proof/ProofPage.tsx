import { router } from 'expo-router';
import { useDeferredValue, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Disclaimer, EmptyNotice, Page, ScreenTitle } from '@/components/common';
import { MissingLeaguesNote } from '@/components/runs/MissingLeaguesNote';
import { useNewerData, type FrozenRun } from '@/components/runs/useFrozenRun';
import { space } from '@/styles';
import { CriterionEvidence } from './CriterionEvidence';
import { FixtureVerdict } from './FixtureVerdict';

export function ProofPage({ run, matchId }: { run: FrozenRun; matchId: string }): ReactElement {
    const { t } = useTranslation();
    const { index, at } = run;
    const { criteria } = run.filter;
    const proof = useMemo(() => index.proof(criteria, matchId, at), [index, criteria, matchId, at]);
    useNewerData(run, proof === null);
    // The first criterion fills the screen, so the others can follow a moment later.
    const shown = useDeferredValue(criteria.length, 1);

    const page = useRef<ScrollView>(null);
    const tops = useRef<number[]>([]);
    const scrollTo = (position: number): void => page.current?.scrollTo({ y: tops.current[position] - space.page });

    return (
        <Page ref={page}>
            <ScreenTitle title={t('proof.title')} />
            <MissingLeaguesNote count={run.missingLeagues} />
            {proof ? (
                <>
                    <FixtureVerdict proof={proof} criteria={criteria} onShow={scrollTo} />
                    {proof.criteria.slice(0, shown).map((evidence, position) => (
                        <View key={position} onLayout={({ nativeEvent }) => (tops.current[position] = nativeEvent.layout.y)}>
                            <CriterionEvidence
                                index={index}
                                position={criteria.length > 1 ? position : undefined}
                                criterion={criteria[position]}
                                evidence={evidence}
                            />
                        </View>
                    ))}
                    <Disclaimer />
                </>
            ) : (
                <EmptyNotice
                    icon="calendar-question"
                    title={t('proof.unknownMatch')}
                    action={{ label: t('proof.toResults'), onPress: () => router.dismissTo('/results') }}
                />
            )}
        </Page>
    );
}
