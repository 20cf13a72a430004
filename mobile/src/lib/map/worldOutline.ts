import type { Position } from '@spoorbook/contract';
import { geoArea, geoCentroid, geoMercator, geoPath } from 'd3-geo';
import type { Geometry, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import coarseAtlas from 'world-atlas/countries-110m.json';
import detailedAtlas from 'world-atlas/countries-50m.json';

import {
  type Camera,
  getPixelsPerDegree,
  isOffsetVisible,
  type MapSize,
  type Offset,
  toOffset,
  toPosition,
  wrapLongitude,
} from './camera';
import { fromCoordinates } from '../geometry';

const MIN_DETAILED_ZOOM = 4;
const DEGREES_PER_RADIAN = 180 / Math.PI;
const LABEL_PIXELS_PER_CHARACTER = 6;
const MIN_LABELLED_COUNTRY_PIXELS = 44;

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

interface Landmass {
  polygon: Polygon;
  bounds: [[west: number, south: number], [east: number, north: number]];
}

interface CountryLabel {
  name: string;
  position: Position;
  /** The side of a square with the country's area, in degrees of longitude at `position`. */
  sizeDegrees: number;
}

// Decoding takes tens of milliseconds, so each atlas is decoded on first use.
const landmassCache = new Map<unknown, Landmass[]>();
let countryLabelCache: CountryLabel[] | undefined;

function splitPolygons(geometry: Geometry): Polygon[] {
  if (geometry.type === 'MultiPolygon') {
    return geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
  }
  return geometry.type === 'Polygon' ? [geometry] : [];
}

function decodeCountries(atlasJson: unknown): { name: string; polygons: Polygon[] }[] {
  // TypeScript widens the literal `type` fields of imported JSON to string.
  const atlas = atlasJson as Atlas;
  return feature(atlas, atlas.objects.countries).features.map(({ properties, geometry }) => ({
    name: properties.name,
    polygons: splitPolygons(geometry),
  }));
}

function getLandmasses(zoom: number): Landmass[] {
  const atlas = zoom < MIN_DETAILED_ZOOM ? coarseAtlas : detailedAtlas;
  const landmasses =
    landmassCache.get(atlas) ??
    decodeCountries(atlas)
      .flatMap(({ polygons }) => polygons)
      .map((polygon) => ({ polygon, bounds: geoPath().bounds(polygon) }));
  landmassCache.set(atlas, landmasses);
  return landmasses;
}

/** Returns an SVG path for each landmass in view, with the origin at the centre of the map. */
export function getLandPaths(camera: Camera, size: MapSize): string[] {
  const scale = getPixelsPerDegree(camera.zoom);
  const halfWidth = size.width / 2;
  const halfHeight = size.height / 2;
  const viewSouth = toPosition({ x: 0, y: halfHeight }, camera).lat;
  const viewNorth = toPosition({ x: 0, y: -halfHeight }, camera).lat;
  const isInView = ({ bounds: [[west, south], [east, north]] }: Landmass) => {
    const centreDistance = Math.abs(wrapLongitude((west + east) / 2 - camera.centre.lon));
    return (
      south <= viewNorth &&
      north >= viewSouth &&
      centreDistance <= (east - west) / 2 + halfWidth / scale
    );
  };
  const projection = geoMercator()
    .rotate([-camera.centre.lon, 0])
    .center([0, camera.centre.lat])
    .scale(scale * DEGREES_PER_RADIAN)
    .translate([0, 0])
    .clipExtent([
      [-halfWidth, -halfHeight],
      [halfWidth, halfHeight],
    ]);
  const createPath = geoPath(projection).digits(1);
  return getLandmasses(camera.zoom)
    .filter(isInView)
    .flatMap(({ polygon }) => createPath(polygon) ?? []);
}

function createCountryLabels(): CountryLabel[] {
  return decodeCountries(coarseAtlas).map(({ name, polygons }) => {
    const mainland = polygons.reduce((largest, polygon) =>
      geoArea(polygon) > geoArea(largest) ? polygon : largest,
    );
    const position = fromCoordinates(geoCentroid(mainland));
    const sizeRadians = Math.sqrt(geoArea(mainland)) / Math.cos(position.lat / DEGREES_PER_RADIAN);
    return { name, position, sizeDegrees: sizeRadians * DEGREES_PER_RADIAN };
  });
}

/** Returns the names of the countries in view that are large enough on screen to hold them. */
export function getCountryNames(camera: Camera, size: MapSize): (Offset & { name: string })[] {
  countryLabelCache ??= createCountryLabels();
  const scale = getPixelsPerDegree(camera.zoom);
  return countryLabelCache
    .filter(
      ({ name, sizeDegrees }) =>
        sizeDegrees * scale >=
        Math.max(name.length * LABEL_PIXELS_PER_CHARACTER, MIN_LABELLED_COUNTRY_PIXELS),
    )
    .map(({ name, position }) => ({ name, ...toOffset(position, camera) }))
    .filter((offset) => isOffsetVisible(offset, size));
}
