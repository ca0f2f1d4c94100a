import { router, Stack } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer, EmptyNotice, Page } from '../common';
import { MissingLeaguesNote } from '../results/MissingLeaguesNote';
import { useNewerData, type HeldRun } from '../results/useHeldRun';
import { CriterionEvidence } from './CriterionEvidence';
import { FixtureVerdict } from './FixtureVerdict';

export function ProofPage({ run, matchId }: { run: HeldRun; matchId: string }): ReactElement {
    const { t } = useTranslation();
    const proof = useMemo(() => run.index.proof(run.filter.criteria, matchId, run.at), [run, matchId]);
    useNewerData(run, proof === null);

    return (
        <Page>
            <Stack.Screen options={{ title: t('proof.title') }} />
            <MissingLeaguesNote count={run.missingLeagues} />
            {proof ? (
                <>
                    <FixtureVerdict proof={proof} />
                    {proof.criteria.map((evidence, position) => (
                        <CriterionEvidence
                            key={position}
                            position={proof.criteria.length > 1 ? position : undefined}
                            criterion={run.filter.criteria[position]}
                            evidence={evidence}
                        />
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
