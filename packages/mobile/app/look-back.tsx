import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunGate } from '@/components/runs/RunGate';
import { LookBackPage } from '@/screens/lookBack/LookBackPage';

export default function LookBackRoute(): ReactElement {
    const { t } = useTranslation();
    return <RunGate title={t('lookBack.title')}>{(run) => <LookBackPage run={run} />}</RunGate>;
}
