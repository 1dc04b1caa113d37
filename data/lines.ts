import type { Line } from '../src/transit/model';

const idsOf = (prefix: string) => (codes: string) => codes.split(' ').map(code => `${prefix}-${code}`);
const [krl, mrt, lrt] = [idsOf('krl'), idsOf('mrt'), idsOf('lrt')];
const back = (stationIds: string[]) => [...stationIds].reverse();

const BOGOR_TRUNK = 'jakk jay mgb sw jua gdd cki mri teb cw drn psmb psm tnt lna up ui poc dpb dp cta';
const NAMBO_BRANCH = 'pdrg cbn nmo';
const CIKARANG_TRUNK = 'ckr tlm cit tb bkst bks kri cuk kldb bua kld jng';
const SENEN_SIDE = 'pok kmt gst pse kmo rjw kpb';
const LRT_TRUNK = 'dka set ras kua pan ckk cil cwg';

export const lines: Line[] = [
  {
    id: 'krl-bogor',
    mode: 'KRL',
    code: 'B',
    name: 'Bogor',
    colour: '#E30A16',
    stationIds: krl(`${BOGOR_TRUNK} bjd clt boo`),
    branches: [krl(`cta ${NAMBO_BRANCH}`)],
    headings: [
      { along: krl(`${BOGOR_TRUNK} ${NAMBO_BRANCH}`), ifCallingAt: krl(NAMBO_BRANCH), towardsId: 'krl-nmo' },
    ],
  },
  {
    id: 'krl-cikarang',
    mode: 'KRL',
    code: 'C',
    name: 'Cikarang Loop',
    nameId: 'Lingkar Cikarang',
    colour: '#25B8EB',
    stationIds: krl(`${CIKARANG_TRUNK} mtr mri sud sudb thb du ak kpb`),
    branches: [krl(`jng ${SENEN_SIDE}`), krl('kpb jakk')],
    oneWay: [{ stationId: 'krl-pse', towardsId: 'krl-kpb' }],
    viaIds: krl('mri pse'),
    headings: [
      { along: krl(`${CIKARANG_TRUNK} pok`), ifCallingAt: krl('pse kmo'), towardsId: 'krl-pse' },
      { along: krl(`${CIKARANG_TRUNK} mtr`), towardsId: 'krl-mri' },
      { along: krl('mtr mri'), ifCallingAt: krl('thb'), towardsId: 'krl-thb' },
      { along: krl('jng mtr mri'), towardsId: 'krl-mri' },
      { along: krl('mri sud sudb thb'), towardsId: 'krl-thb' },
      { along: krl(`jng ${SENEN_SIDE}`), towardsId: 'krl-kpb' },
      { along: krl('kpb jakk'), towardsId: 'krl-jakk' },
      { along: back(krl(`jng ${SENEN_SIDE} jakk`)), towardsId: 'krl-jng' },
      { along: krl('kpb ak du thb sudb sud mri'), towardsId: 'krl-mri' },
      { along: krl('bks bkst tb cit tlm ckr'), towardsId: 'krl-ckr' },
      { along: back(krl(`${CIKARANG_TRUNK} mtr mri`)), towardsId: 'krl-bks' },
    ],
  },
  {
    id: 'krl-rangkasbitung',
    mode: 'KRL',
    code: 'R',
    name: 'Rangkasbitung',
    colour: '#96C83E',
    stationIds: krl('thb plm kby pdj jmu sdm ru srp csk cc jtk prp cjt dar tej tgs cky mj ctr rk'),
    branches: [],
  },
  {
    id: 'krl-tangerang',
    mode: 'KRL',
    code: 'T',
    name: 'Tangerang',
    colour: '#C04311',
    stationIds: krl('du grg psg tko boi rw kds pi bpr thi tng'),
    branches: [],
  },
  {
    id: 'krl-tanjung-priok',
    mode: 'KRL',
    code: 'TP',
    name: 'Tanjung Priok',
    colour: '#DD0067',
    stationIds: krl('jakk kpb ac jis tpk'),
    branches: [],
    oneWay: [{ stationId: 'krl-jis', towardsId: 'krl-jakk' }],
  },
  {
    id: 'mrt-north-south',
    mode: 'MRT',
    code: 'M',
    name: 'North-South',
    nameId: 'Utara-Selatan',
    colour: '#CA2A51',
    stationIds: mrt('lbb ftm cpr hjn bla blm ssm sny ist bnh stb dka bhi'),
    branches: [],
  },
  {
    id: 'lrt-bekasi',
    mode: 'LRT',
    code: 'BK',
    name: 'Bekasi',
    colour: '#006838',
    stationIds: lrt(`${LRT_TRUNK} hal jbu ck1 ck2 bek jtm`),
    branches: [],
  },
  {
    id: 'lrt-cibubur',
    mode: 'LRT',
    code: 'CB',
    name: 'Cibubur',
    colour: '#21409A',
    stationIds: lrt(`${LRT_TRUNK} tmi kam crc har`),
    branches: [],
  },
];
