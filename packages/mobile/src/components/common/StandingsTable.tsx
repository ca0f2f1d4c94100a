export { StandingsTable } from '../leagues/StandingsTable';
