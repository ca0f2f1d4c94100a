import type { Scope } from '@football-filter/shared';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet, Icon, MutedText, Tappable, Text } from '@/components/common';
import { radius, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import type { ChangeCriterion } from './choices';

interface ScopeChoiceProps {
    value: Scope;
    scopes: readonly Scope[];
    change: ChangeCriterion;
}

/** A quiet line, since most criteria leave it as it is. */
export const ScopeChoice = memo(function ScopeChoice({ value, scopes, change }: ScopeChoiceProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [choosing, setChoosing] = useState(false);
    const label = t('builder.matchesFrom');
    const chosen = t(`builder.scopes.${value}`);
    return (
        <>
            <Tappable role="button" aria-label={`${label}: ${chosen}`} onPress={() => setChoosing(true)} style={styles.line}>
                <MutedText variant="labelMedium">{label}</MutedText>
                <Text variant="labelLarge" color={colors.primary} style={styles.chosen}>
                    {chosen}
                </Text>
                <Icon source="chevron-down" size={18} color={colors.primary} />
            </Tappable>
            {choosing && (
                <ActionSheet
                    title={label}
                    items={scopes.map((scope) => ({
                        label: t(`builder.scopes.${scope}`),
                        detail: t(`builder.scopeDetails.${scope}`),
                        selected: scope === value,
                        onPress: () => change({ scope }),
                    }))}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
});

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        columnGap: space.xs,
        minHeight: TOUCH_TARGET,
        marginVertical: -space.s,
        borderRadius: radius.control,
    },
    chosen: { flexGrow: 1, maxWidth: '90%', textAlign: 'right' },
});
