import type { Dataset } from './dataset/open';

/** The exit of a station whose sign names a place, such as "A" or "C–F". */
export function exitFor(
  dataset: Dataset,
  placeName: string | undefined,
  stationId: string,
): string | undefined {
  const place = dataset.file.places.find(({ name }) => name === placeName);
  return place?.stationIds[0] === stationId ? place.exit : undefined;
}
