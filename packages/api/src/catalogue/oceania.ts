import { GD, league } from './entry';

export const OCEANIA = [
    league('as.1', 'Senior League', 'Pacific/Pago_Pago', 'calendar', GD),
    league('au.1', 'A-League', 'Australia/Sydney', 'split', GD, 'A-League Men'),
    league('ck.1', 'Round Cup', 'Pacific/Rarotonga', 'calendar', GD),
    league('fj.1', 'Premier League', 'Pacific/Fiji', 'calendar', GD),
    league('nc.1', 'Super Ligue', 'Pacific/Noumea', 'calendar', GD),
    league('nz.1', 'National League', 'Pacific/Auckland', 'split', GD),
    league('pg.1', 'Premier Soccer League', 'Pacific/Port_Moresby', 'split', GD),
    league('ws.1', 'National League', 'Pacific/Apia', 'split', GD),
    league('sb.1', 'S-League', 'Pacific/Guadalcanal', 'split', GD),
    league('pf.1', 'Ligue 1', 'Pacific/Tahiti', 'split', GD),
    league('tv.1', 'A-Division', 'Pacific/Funafuti', 'calendar', GD),
    league('vu.1', 'Port Vila Premier League', 'Pacific/Efate', 'split', GD),
];
