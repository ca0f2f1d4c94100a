import { readTeamName } from '../fields/names';

it.each(['Sieger EF', 'Verlierer HF 1'])('does not take "%s" for a team', (name) => {
    expect(() => readTeamName(name)).toThrow('not known yet');
});

it('takes a club whose name only starts alike', () => {
    expect(readTeamName('Siegerland 04')).toBe('Siegerland 04');
});
