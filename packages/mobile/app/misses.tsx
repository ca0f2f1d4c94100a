import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunGate } from '@/components/runs/RunGate';
import { MissesList } from '@/screens/results/MissesList';

export default function MissesRoute(): ReactElement {
    const { t } = useTranslation();
    return <RunGate title={t('results.title')}>{(run) => <MissesList run={run} />}</RunGate>;
}
