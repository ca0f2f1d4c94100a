import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissesList } from '@/components/results/MissesList';
import { RunGate } from '@/components/results/RunGate';

export default function MissesRoute(): ReactElement {
    const { t } = useTranslation();
    return <RunGate title={t('results.title')}>{(run) => <MissesList run={run} />}</RunGate>;
}
