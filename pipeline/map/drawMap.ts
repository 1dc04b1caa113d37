import { mapLayout } from '../../data/mapLayout';
import { network } from '../network';
import { compose } from './compose';
import { sheet } from './svg';

/** The network map as a PNG. The same network and layout give the same bytes. */
export function drawMap(): Buffer {
  const { ground, artwork, labels } = compose(network, mapLayout);
  return sheet(mapLayout.size, [...ground, ...artwork, ...labels.flat()])
    .render()
    .asPng();
}
