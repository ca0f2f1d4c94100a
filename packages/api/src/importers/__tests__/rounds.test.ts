import { findLeague } from '../../catalogue';
import { readRound } from '../fields/rounds';

const roundOf = (text: string, id = 'mx.1') => readRound(text, findLeague(id)!);

it.each(['', 'Matchday 3', '3. Round', 'Regular, Matchday 3', 'Regular Season - 3', '3', 'Fecha 3', 'R3'])(
    '"%s" is a plain matchday',
    (text) => {
        expect(roundOf(text)).toEqual({ stage: null, playOff: false });
    }
);

it.each([
    ['Clausura, Matchday 3', 'Clausura'],
    ['Apertura - 3', 'Apertura'],
    ['1° Semestre, Matchday 3', '1° Semestre'],
    ['Opening Top 6, Matchday 3', 'Opening Top 6'],
    ['Championship, Matchday 3', 'Championship group'],
    ['Relegation Round - 3', 'Relegation group'],
])('"%s" belongs to a stage', (text, stage) => {
    expect(roundOf(text)).toEqual({ stage, playOff: false });
});

it.each([
    'Final',
    'Semi Finals',
    'Apertura Playoffs, Group A',
    'ECL Playoffs, Matchday 2',
    'Playout, Final',
    'Relegation, Abstieg',
])('"%s" never counts for a table', (text) => {
    expect(roundOf(text).playOff).toBe(true);
});

it('no round of a cup counts for a table', () => {
    expect(roundOf('Group, Matchday 1', 'copa.l').playOff).toBe(true);
});
