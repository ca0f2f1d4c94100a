import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProofParams } from '@/components/runs/openProof';
import { RunGate } from '@/components/runs/RunGate';
import { ProofPage } from '@/screens/proof/ProofPage';
import { SavedFilterProof } from '@/screens/proof/SavedFilterProof';

export default function ProofRoute(): ReactElement {
    const { t } = useTranslation();
    const { id, filter } = useLocalSearchParams<ProofParams>();
    if (filter) return <SavedFilterProof filterId={filter} matchId={id} />;
    return <RunGate title={t('proof.title')}>{(run) => <ProofPage run={run} matchId={id} ofOpenedRun />}</RunGate>;
}
