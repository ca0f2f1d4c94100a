import { findLeague } from './leagues';
import type { CatalogueLeague } from './types';

/** Each provider's own numbers for the catalogue's leagues. A few leagues have two: an Apertura and a Clausura, or play-offs. */
// prettier-ignore
const LEAGUE_IDS: Record<string, Record<number, string>> = {
    'api-football': {
        2: 'uefa.cl', 3: 'uefa.el', 11: 'copa.s', 12: 'caf.cl', 13: 'copa.l', 16: 'concacaf.cl', 39: 'eng.1', 40: 'eng.2',
        41: 'eng.3', 42: 'eng.4', 43: 'eng.5', 45: 'eng.cup', 48: 'eng.efl', 49: 'eng.5', 61: 'fr.1', 62: 'fr.2', 66: 'fr.cup',
        71: 'br.1', 72: 'br.2', 73: 'br.cup', 78: 'de.1', 79: 'de.2', 80: 'de.3', 81: 'de.cup', 83: 'de.4b', 84: 'de.4n',
        85: 'de.4no', 86: 'de.4sw', 87: 'de.4w', 88: 'nl.1', 89: 'nl.2', 90: 'nl.cup', 94: 'pt.1', 95: 'pt.2', 96: 'pt.cup',
        98: 'jp.1', 99: 'jp.2', 103: 'no.1', 104: 'no.2', 105: 'no.cup', 106: 'pl.1', 107: 'pl.2', 110: 'wal.1', 113: 'se.1',
        114: 'se.2', 116: 'by.1', 119: 'dk.1', 120: 'dk.2', 121: 'dk.cup', 128: 'ar.1', 129: 'ar.2', 130: 'ar.cup', 135: 'it.1',
        136: 'it.2', 137: 'it.cup', 138: 'it.3a', 140: 'es.1', 141: 'es.2', 143: 'es.cup', 144: 'be.1', 145: 'be.2', 162: 'cr.1',
        164: 'is.1', 167: 'is.cup', 169: 'cn.1', 170: 'cn.2', 172: 'bg.1', 174: 'bg.cup', 179: 'sco.1', 180: 'sco.2',
        183: 'sco.3', 184: 'sco.4', 186: 'dz.1', 188: 'au.1', 197: 'gr.1', 200: 'ma.1', 202: 'tn.1', 203: 'tr.1', 204: 'tr.2',
        206: 'tr.cup', 207: 'ch.1', 208: 'ch.2', 209: 'ch.cup', 210: 'hr.1', 211: 'hr.2', 218: 'at.1', 219: 'at.2', 220: 'at.cup',
        233: 'eg.1', 234: 'hn.1', 235: 'ru.1', 239: 'co.1', 240: 'co.2', 242: 'ec.1', 244: 'fi.1', 250: 'py.1', 252: 'py.1',
        253: 'us.1', 255: 'us.2', 261: 'lu.1', 262: 'mx.1', 263: 'mx.2', 265: 'cl.1', 268: 'uy.1', 270: 'uy.1', 271: 'hu.1',
        272: 'hu.2', 273: 'hu.cup', 274: 'id.1', 276: 'ke.1', 278: 'my.1', 281: 'pe.1', 283: 'ro.1', 284: 'ro.2', 285: 'ro.cup',
        286: 'rs.1', 288: 'za.1', 290: 'ir.1', 292: 'kr.1', 293: 'kr.2', 296: 'th.1', 299: 've.1', 301: 'ae.1', 304: 'pa.1',
        305: 'qa.1', 307: 'sa.1', 310: 'al.1', 312: 'ad.1', 314: 'ba.cup', 315: 'ba.1', 318: 'cy.1', 321: 'cy.cup', 322: 'jm.1',
        323: 'in.1', 327: 'ge.1', 329: 'ee.1', 330: 'kw.1', 332: 'sk.1', 333: 'ua.1', 339: 'gt.1', 340: 'vn.1', 342: 'am.1',
        344: 'bo.1', 345: 'cz.1', 346: 'cz.2', 347: 'cz.cup', 355: 'me.1', 357: 'ie.1', 358: 'ie.2', 362: 'lt.1', 363: 'et.1',
        365: 'lv.1', 367: 'fo.1', 368: 'sg.1', 369: 'uz.1', 370: 'sv.1', 371: 'mk.1', 373: 'si.1', 375: 'si.cup', 376: 'fj.1',
        378: 'gn.1', 380: 'hk.1', 382: 'il.2', 383: 'il.1', 384: 'il.cup', 386: 'ci.1', 387: 'jo.1', 389: 'kz.1', 390: 'lb.1',
        391: 'mw.1', 393: 'mt.1', 394: 'md.1', 396: 'ni.1', 397: 'ao.1', 398: 'bd.1', 399: 'ng.1', 400: 'zm.1', 401: 'zw.1',
        402: 'sd.1', 403: 'sn.1', 404: 'sm.1', 405: 'rw.1', 406: 'om.1', 408: 'nir.1', 409: 'na.1', 410: 'kh.1', 411: 'cm.1',
        414: 'bm.1', 415: 'bj.1', 416: 'bz.1', 417: 'bh.1', 419: 'az.1', 421: 'aw.1', 422: 'bb.1', 424: 'cd.1', 425: 'sy.1',
        479: 'ca.1', 542: 'iq.1', 563: 'se.3n', 564: 'se.3s', 566: 'bi.1', 567: 'tz.1', 568: 'sr.1', 569: 'kg.1', 570: 'gh.1',
        571: 'tj.1', 584: 'ly.1', 585: 'ug.1', 586: 'ps.1', 588: 'mm.1', 589: 'tw.1', 590: 'np.1', 591: 'tt.1', 598: 'ml.1',
        636: 'tm.1', 642: 'cw.1', 647: 'la.1', 664: 'kos.1', 758: 'gi.1', 759: 'do.1', 760: 'lr.1', 761: 'li.cup', 762: 'mr.1',
        763: 'mu.1', 764: 'mn.1', 765: 'ph.1', 844: 'cg.1', 845: 'gm.1', 846: 'so.1', 847: 'sz.1', 848: 'uefa.conf', 855: 'mv.1',
        868: 'pk.1', 907: 'cu.1', 942: 'it.3b', 943: 'it.3c', 955: 'nz.1', 962: 'ls.1', 968: 'ga.1', 969: 'mo.1', 1031: 'bt.1',
        1032: 'ar.copa', 1043: 'caf.afl', 1048: 'ag.1', 1079: 'ye.1', 1080: 'gd.1', 1084: 'tg.1', 1087: 'fi.2',
    },
    'football-data.org': {
        2001: 'uefa.cl', 2002: 'de.1', 2003: 'nl.1', 2004: 'de.2', 2013: 'br.1', 2014: 'es.1', 2015: 'fr.1', 2016: 'eng.2',
        2017: 'pt.1', 2019: 'it.1', 2021: 'eng.1', 2146: 'uefa.el', 2152: 'copa.l',
    },
};

/** API-Football's replies give no tier, so these are the tiers of its better known leagues outside the catalogue. */
// prettier-ignore
const API_FOOTBALL_TIERS: Record<number, number[]> = {
    1: [
        44, 64, 74, 82, 91, 139, 142, 146, 190, 254, 377, 379, 412, 423, 484, 549, 638, 640, 649, 660, 669, 671, 673, 712, 725,
        728, 733, 739, 854, 948, 1033, 1103, 1182,
    ],
    2: [
        111, 117, 163, 165, 173, 187, 201, 236, 243, 251, 266, 269, 275, 277, 282, 287, 289, 291, 297, 300, 303, 306, 308, 311,
        313, 316, 317, 319, 324, 326, 328, 331, 334, 338, 343, 356, 361, 364, 366, 372, 374, 381, 388, 392, 395, 407, 418, 494,
        506, 637, 699, 710, 736, 813, 828, 887, 915, 1034, 1075, 1195, 1196,
    ],
    3: [
        63, 75, 100, 109, 118, 122, 131, 134, 166, 205, 221, 222, 223, 245, 295, 309, 320, 336, 348, 349, 435, 436, 473, 474, 487,
        489, 492, 496, 510, 561, 633, 634, 635, 685, 711, 717, 865, 909, 929, 946, 1023, 1104, 1126,
    ],
    4: [67, 68, 69, 70, 76, 132, 426, 427, 428, 429, 430, 431, 432, 433, 434, 497, 862, 875, 876, 877, 878, 879],
    6: [50, 51],
};

const LISTED = Object.entries(LEAGUE_IDS).flatMap(([provider, ids]) =>
    Object.entries(ids).map(([number, leagueId]) => ({ provider, number, leagueId }))
);
const LEAGUES = new Map(LISTED.map(({ provider, number, leagueId }) => [`${provider}:${number}`, findLeague(leagueId)]));
const NUMBERED = new Set(LISTED.map(({ provider, leagueId }) => `${provider} ${leagueId}`));
const TIERS = new Map(
    Object.entries(API_FOOTBALL_TIERS).flatMap(([tier, numbers]) =>
        numbers.map((number) => [`api-football:${number}`, Number(tier)])
    )
);

export function providerOf(providerId: string): string {
    return providerId.slice(0, providerId.lastIndexOf(':'));
}

export function leagueOfProviderId(providerId = ''): CatalogueLeague | undefined {
    return LEAGUES.get(providerId);
}

/** Whether the provider knows the league by another number, so that this one, whatever its name, is another competition. */
export function hasOtherProviderId(leagueId: string, providerId = ''): boolean {
    return NUMBERED.has(`${providerOf(providerId)} ${leagueId}`) && LEAGUES.get(providerId)?.id !== leagueId;
}

export function tierOfProviderId(providerId = ''): number | undefined {
    return TIERS.get(providerId);
}
