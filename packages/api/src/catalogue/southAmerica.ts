import { cup, GD, league, WINS } from './entry';

export const SOUTH_AMERICA = [
    league(
        'ar.1',
        'Liga Profesional',
        'America/Argentina/Buenos_Aires',
        'calendar',
        GD,
        'Primera División',
        'Liga Profesional Argentina'
    ),
    league('ar.2', 'Primera Nacional', 'America/Argentina/Buenos_Aires', 'calendar', GD),
    cup('ar.cup', 'Copa Argentina', 'America/Argentina/Buenos_Aires', 'calendar'),
    cup('ar.copa', 'Copa de la Liga', 'America/Argentina/Buenos_Aires', 'calendar', 'Copa de la Liga Profesional'),
    league('bo.1', 'División Profesional', 'America/La_Paz', 'calendar', GD, 'Primera División'),
    league(
        'br.1',
        'Série A',
        'America/Sao_Paulo',
        'calendar',
        WINS,
        'Série A Betano',
        'Brasileirão',
        'Brasileirão Série A',
        'Campeonato Brasileiro Série A'
    ),
    league('br.2', 'Série B', 'America/Sao_Paulo', 'calendar', WINS),
    cup('br.cup', 'Copa do Brasil', 'America/Sao_Paulo', 'calendar'),
    league('cl.1', 'Primera División', 'America/Santiago', 'calendar', GD),
    league('co.1', 'Primera A', 'America/Bogota', 'calendar', GD),
    league('co.2', 'Primera B', 'America/Bogota', 'calendar', GD),
    league('ec.1', 'Serie A', 'America/Guayaquil', 'calendar', GD, 'LigaPro'),
    league('gf.1', 'Régional 1', 'America/Cayenne', 'split', GD),
    league('gy.1', 'Elite League', 'America/Guyana', 'calendar', GD),
    league('py.1', 'Primera División', 'America/Asuncion', 'calendar', GD, 'División Profesional'),
    league('pe.1', 'Liga 1', 'America/Lima', 'calendar', GD, 'Primera División'),
    league('sr.1', 'Major League', 'America/Paramaribo', 'split', GD),
    league('uy.1', 'Primera División', 'America/Montevideo', 'calendar', GD),
    league('ve.1', 'Primera División', 'America/Caracas', 'calendar', GD, 'Liga FUTVE'),
    cup('copa.l', 'Copa Libertadores', 'America/Sao_Paulo', 'calendar', 'CONMEBOL Libertadores', 'Libertadores'),
    cup('copa.s', 'Copa Sudamericana', 'America/Sao_Paulo', 'calendar', 'CONMEBOL Sudamericana', 'Sudamericana'),
];
