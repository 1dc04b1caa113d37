import type { Charge } from '../../transit/fares';
import { dotted, type Wording } from '../wording';

/** One operator's share of a fare. */
export function fareText(wording: Wording, { mode, fromId, toId, tariff, rupiah, peak }: Charge) {
  const { t, name } = wording;
  return {
    operator: wording.system(mode),
    amount: rupiah === undefined ? t('journey.noTariff') : wording.rupiah(rupiah),
    basis: dotted(
      `${name(fromId)} → ${name(toId)}`,
      peak !== undefined && t(peak ? 'journey.peak' : 'journey.offPeak'),
      tariff && t('journey.tariffOf', { month: wording.month(tariff.checkedIn) }),
    ),
    payment: tariff?.payment[wording.language],
  };
}
