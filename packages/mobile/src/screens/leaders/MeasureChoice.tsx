import { isMeasureKey, type BoardMeasure } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ChoiceRow, MutedText, PickerButton, PickerSheet, Text } from '@/components/common';
import { useCriterionWording } from '@/i18n/describeCriterion';

interface MeasureChoiceProps {
    measures: readonly BoardMeasure[];
    chosen: BoardMeasure;
    /** How the board counts them. */
    basis: string;
    onChoose(measure: BoardMeasure): void;
}

export function MeasureChoice({ measures, chosen, basis, onChoose }: MeasureChoiceProps): ReactElement {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const [picking, setPicking] = useState(false);

    const nameOf = (key: BoardMeasure): string =>
        isMeasureKey(key) ? wording.measureName(key) : t(`leaders.playerMeasures.${key}`);
    const choose = (key: BoardMeasure): void => {
        setPicking(false);
        onChoose(key);
    };

    return (
        <>
            <PickerButton label={t('builder.measure')} value={nameOf(chosen)} onPress={() => setPicking(true)} />
            {picking && (
                <PickerSheet
                    title={t('builder.measures.title')}
                    controls={<MutedText>{basis}</MutedText>}
                    onClose={() => setPicking(false)}
                >
                    <ScrollView>
                        {measures.map((key) => (
                            <ChoiceRow key={key} role="radio" checked={key === chosen} onPress={() => choose(key)}>
                                <Text variant="titleSmall">{nameOf(key)}</Text>
                                {isMeasureKey(key) && <MutedText>{wording.measureDefinition(key)}</MutedText>}
                            </ChoiceRow>
                        ))}
                    </ScrollView>
                </PickerSheet>
            )}
        </>
    );
}
