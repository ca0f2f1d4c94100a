import { FootballIndex } from '../engine';
import { packLeague, unpackLeague } from '../football';
import { buildSnapshot, type LeagueSketch } from './buildSnapshot';

export * from './buildSnapshot';
export * from './readMatchMeasure';

export function buildIndex(...leagues: LeagueSketch[]): FootballIndex {
    return new FootballIndex(leagues.map((league) => unpackLeague(packLeague(buildSnapshot(league)))));
}
