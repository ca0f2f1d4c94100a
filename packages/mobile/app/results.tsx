import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunGate } from '@/components/runs/RunGate';
import { ResultsList } from '@/screens/results/ResultsList';

export default function ResultsRoute(): ReactElement {
    const { t } = useTranslation();
    return <RunGate title={t('results.title')}>{(run) => <ResultsList run={run} />}</RunGate>;
}
