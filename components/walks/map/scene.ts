import { t } from '@/i18n';
import { boundsOf, offsetFrom, type Place } from '@/lib/walks/geometry';
import type { Route } from '@/lib/walks/route';
import type { Marker } from '@/lib/walks/walk';

export interface MapPin extends Place {
  key: string;
  kind: 'start' | 'finish' | 'here' | 'marker';
  title: string;
  number?: number;
}

/** What a map shows, whichever way it is drawn. */
export interface Scene {
  route: Route;
  pins: MapPin[];
}

/** The first few steps would otherwise fill the map. */
export const NARROWEST_VIEW_M = 120;

export const markerName = ({ label }: Marker) => label || t('walks.marker.unnamed');

/** An unfinished walk ends in the walker's position rather than a flag. */
export function pinsOf(route: Route, markers: Marker[], live?: { position?: Place }): MapPin[] {
  const pin = (kind: 'start' | 'finish' | 'here', place?: Place): MapPin[] =>
    place ? [{ ...place, key: kind, kind, title: t(`walks.map.${kind}`) }] : [];
  const end = route.at(-1)?.at(-1);
  return [
    ...pin('start', route[0]?.[0]),
    ...(live ? pin('here', live.position ?? end) : pin('finish', end)),
    ...markers.map((marker, index): MapPin => ({
      ...marker,
      key: marker.id,
      kind: 'marker',
      title: markerName(marker),
      number: index + 1,
    })),
  ];
}

/** Fits places into a drawing, north up. */
export function projectionFor(places: Place[], width: number, height: number, margin: number) {
  const { centre, widthM, heightM } = boundsOf(places, NARROWEST_VIEW_M);
  const pointsPerMetre = Math.min((width - 2 * margin) / widthM, (height - 2 * margin) / heightM);
  function locate(place: Place) {
    const { east, north } = offsetFrom(centre, place);
    return { x: width / 2 + east * pointsPerMetre, y: height / 2 - north * pointsPerMetre };
  }
  const corners = (line: Place[]) => line.map(locate).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const trace = (route: Route) => route.map((line) => `M${corners(line).join('L')}`).join('');
  return { pointsPerMetre, locate, trace };
}
