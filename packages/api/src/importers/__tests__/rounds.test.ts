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
    ['Conference League Group', 'European places group'],
    ['1st Phase - 4', 'First stage'],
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
    'Relegation',
    'Conference League',
    '7th-10th places',
    'Apertura - Quadrangular - 2',
    'All Stars',
])('"%s" never counts for a table', (text) => {
    expect(roundOf(text).playOff).toBe(true);
});

it.each([
    ['Group A - 3', null, 'Group A'],
    ['Girone B, Giornata 3', null, 'Group B'],
    ['Group 2', null, 'Group 2'],
    ['Group North', null, 'Group North'],
    ['Eastern Conference', null, 'Eastern Conference'],
    ['Group 6 - 2nd Phase - 3', 'Second stage', 'Group 6'],
    ['Apertura, Group A, Matchday 3', 'Apertura', 'Group A'],
])('"%s" belongs to a group', (text, stage, group) => {
    expect(roundOf(text)).toEqual({ stage, group, playOff: false });
});

it('in a cup, only groups and a league phase count for a table', () => {
    expect(
        ['Group, Matchday 1', 'Group C', 'League Stage - 2', 'Round 2', '1/8-finals', ''].map((text) => roundOf(text, 'copa.l'))
    ).toEqual([
        { stage: 'Group stage', playOff: false },
        { stage: 'Group stage', group: 'Group C', playOff: false },
        { stage: 'League phase', playOff: false },
        ...Array(3).fill({ stage: null, playOff: true }),
    ]);
});
