import { BOARD_MEASURES, isMeasureKey, PER_MATCH_MEASURE_KEYS, type Board, type BoardMeasure } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, PickerButton } from '@/components/common';
import { MeasurePicker } from '@/components/measures/MeasurePicker';
import { useCriterionWording } from '@/hooks/useCriterionWording';

interface MeasureChoiceProps {
    board: Board;
    chosen: BoardMeasure;
    onChoose(measure: BoardMeasure): void;
}

/** Teams and leagues have every per-match measure to search among. Players and referees have a short menu. */
export function MeasureChoice({ board, chosen, onChoose }: MeasureChoiceProps): ReactElement {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const [picking, setPicking] = useState(false);
    const close = (): void => setPicking(false);
    const nameOf = (key: BoardMeasure): string =>
        isMeasureKey(key) ? wording.measureName(key) : t(`leaders.playerMeasures.${key}`);

    const sheet = (): ReactElement =>
        board === 'players' || board === 'referees' ? (
            <ActionSheet
                title={t('leaders.measure')}
                items={BOARD_MEASURES[board].map((key) => ({
                    label: nameOf(key),
                    selected: key === chosen,
                    onPress: () => onChoose(key),
                }))}
                onClose={close}
            />
        ) : (
            <MeasurePicker
                measures={PER_MATCH_MEASURE_KEYS}
                chosen={isMeasureKey(chosen) ? chosen : undefined}
                onChoose={(key) => onChoose(key as BoardMeasure)}
                onClose={close}
            />
        );
    return (
        <>
            <PickerButton label={t('leaders.measure')} value={nameOf(chosen)} onPress={() => setPicking(true)} />
            {picking && sheet()}
        </>
    );
}
