import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunGate } from '@/components/runs/RunGate';
import { ProofPage } from '@/screens/proof/ProofPage';

export default function ProofRoute(): ReactElement {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    return <RunGate title={t('proof.title')}>{(run) => <ProofPage run={run} matchId={id} />}</RunGate>;
}
