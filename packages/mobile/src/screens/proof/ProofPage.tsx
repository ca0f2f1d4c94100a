import { router } from 'expo-router';
import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Disclaimer, EmptyNotice } from '@/components/common';
import { AwaitingLeagues, LeagueGapsNote } from '@/components/runs/MissingLeaguesNote';
import { NewerAnswerOffer } from '@/components/runs/NewerAnswerOffer';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { AppHeader } from '@/components/shell/AppHeader';
import { useAppSelector } from '@/state/hooks';
import { selectProofOrder } from '@/state/results';
import { centredColumn, space, TOUCH_TARGET } from '@/styles';
import { FixtureVerdict } from './FixtureVerdict';
import { ProofCards } from './ProofCards';
import { ProofStepper, STEPPER_HEIGHT } from './ProofStepper';
import { useProofWords } from './proofWords';

/** The offer of newer data floats over the foot of the page, and must not hide the disclaimer for good. */
const ROOM_FOR_OFFER = TOUCH_TARGET + space.section;

interface ProofPageProps {
    run: FrozenRun;
    matchId: string;
    /** Whether the run is the opened one, whose list the proof steps through and keeps in step with. */
    ofOpenedRun?: boolean;
}

export function ProofPage({ run, matchId, ofOpenedRun }: ProofPageProps): ReactElement {
    const { index, at, gaps, filter } = run;
    const { criteria } = filter;
    const words = useProofWords();
    const { t } = words;
    const { bottom } = useSafeAreaInsets();
    const proof = useMemo(() => index.proof(criteria, matchId, at), [index, criteria, matchId, at]);

    const order = useAppSelector(selectProofOrder);
    const place = ofOpenedRun && order.length > 1 ? order.indexOf(matchId) : -1;
    const page = useRef<ScrollViewInstance>(null);
    function step(id: string): void {
        router.setParams({ id });
        page.current?.scrollTo({ y: 0, animated: false });
    }

    const notFound = (): ReactElement =>
        gaps ? (
            <AwaitingLeagues />
        ) : (
            <EmptyNotice
                icon="calendar-question"
                title={t('proof.unknownMatch')}
                action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
            />
        );

    return (
        <>
            <AppHeader title={filter.name ? t('proof.titleOf', { name: filter.name }) : t('proof.title')} />
            <ScrollView
                ref={page}
                tabIndex={0}
                contentContainerStyle={[styles.page, { paddingBottom: ROOM_FOR_OFFER + (place < 0 ? bottom : 0) }]}
            >
                {proof ? (
                    <>
                        <FixtureVerdict criteria={criteria} proof={proof} words={words} />
                        <LeagueGapsNote gaps={gaps} ofHistory />
                        <ProofCards criteria={criteria} proof={proof} words={words} />
                        <Disclaimer />
                    </>
                ) : (
                    notFound()
                )}
            </ScrollView>
            {place >= 0 && <ProofStepper order={order} place={place} words={words} onStep={step} />}
            {ofOpenedRun && (
                <NewerAnswerOffer run={run} showsNothing={!proof} ignoresClock above={place < 0 ? 0 : STEPPER_HEIGHT} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    page: { ...centredColumn, flexGrow: 1, gap: space.s, paddingHorizontal: space.page, paddingTop: space.m },
});
