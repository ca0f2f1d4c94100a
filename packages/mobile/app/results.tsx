import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResultsList } from '@/components/results/ResultsList';
import { RunGate } from '@/components/results/RunGate';

export default function ResultsRoute(): ReactElement {
    const { t } = useTranslation();
    return <RunGate title={t('results.title')}>{(run) => <ResultsList run={run} />}</RunGate>;
}
