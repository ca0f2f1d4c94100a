import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, MutedText, Panel, Text, ToneChip } from '@/components/common';
import { centredColumn, radius, space, tabular, useAppTheme } from '@/styles';

/** The scores of the pictured example, from the home team's side. */
const EXAMPLE = [
    [2, 0],
    [3, 1],
    [1, 1],
    [1, 0],
    [2, 1],
];

/** The halfway line and the centre circle, as faint as chalk. */
function PitchMarkings(): ReactElement {
    const chalk = { borderColor: useAppTheme().colors.onHeader };
    return (
        <View style={styles.pitch}>
            <View style={[styles.halfway, chalk]} />
            <View style={[styles.circle, chalk]} />
            <View style={[styles.spot, chalk]} />
        </View>
    );
}

/** The whole app in one picture: a criterion, and the matches that prove it. */
function ProofPicture(): ReactElement {
    const { t } = useTranslation();
    const { tints } = useAppTheme();
    return (
        <Panel accessible role="img" aria-label={t('sync.welcome.example.description')} style={styles.picture}>
            <View style={styles.row}>
                <View style={styles.criterion}>
                    <MutedText>{t('sync.welcome.example.scope')}</MutedText>
                    <Text variant="titleMedium">{t('sync.welcome.example.rule')}</Text>
                </View>
                <ToneChip tone="pass" icon="check" label={t('sync.welcome.example.verdict')} />
            </View>
            <View style={styles.row}>
                {EXAMPLE.map(([scored, conceded]) => {
                    const won = scored > conceded;
                    const { fill, text } = won ? tints.pass : tints.neutral;
                    const score = `${scored}–${conceded}`;
                    return (
                        <View key={score} style={[styles.match, { backgroundColor: fill }]}>
                            <Icon source={won ? 'check' : 'minus'} size={14} color={text} />
                            <Text variant="labelLarge" maxFontSizeMultiplier={1.2} style={[tabular, { color: text }]}>
                                {score}
                            </Text>
                        </View>
                    );
                })}
            </View>
        </Panel>
    );
}

export function WelcomeHero(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const ink = { color: colors.onHeader };
    return (
        <View style={[styles.hero, { backgroundColor: colors.header }]}>
            <View style={styles.column}>
                <PitchMarkings />
                <View style={styles.row}>
                    <Icon source="soccer" size={20} color={colors.onHeader} />
                    <Text variant="titleSmall" style={ink}>
                        {t('common.appName')}
                    </Text>
                </View>
                <Text role="heading" variant="headlineSmall" maxFontSizeMultiplier={1.5} style={ink}>
                    {t('sync.welcome.title')}
                </Text>
                <Text variant="bodyMedium" style={ink}>
                    {t('sync.welcome.promise')}
                </Text>
                <ProofPicture />
            </View>
        </View>
    );
}

const CIRCLE = 200;

const styles = StyleSheet.create({
    hero: { overflow: 'hidden' },
    column: { ...centredColumn, gap: space.s, paddingHorizontal: space.page, paddingVertical: 20 },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    pitch: { position: 'absolute', top: 0, bottom: 0, right: 56, width: 0, alignItems: 'center', opacity: 0.12 },
    halfway: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 2 },
    circle: { position: 'absolute', top: space.page, width: CIRCLE, height: CIRCLE, borderRadius: CIRCLE / 2, borderWidth: 2 },
    spot: { position: 'absolute', top: space.page + CIRCLE / 2 - 5, borderWidth: 5, borderRadius: 5 },
    picture: { marginTop: space.s, padding: space.m },
    criterion: { flex: 1 },
    match: { flex: 1, alignItems: 'center', borderRadius: radius.chip, paddingVertical: space.xs },
});
