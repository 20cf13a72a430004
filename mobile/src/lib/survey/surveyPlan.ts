import type { Position } from '@spoorbook/contract';

import { traceRouteLines } from './routeLines';
import type { SurveyArea } from './surveyArea';
import type { NumberRange } from '../numberInput';

export const MAX_DRAWN_TRANSECTS = 100;

export interface SurveySettings {
  spacingMetres: number;
  speedKmPerHour: number;
  stopMinutesPerKm: number;
}

export const SURVEY_SETTING_RANGES: Record<keyof SurveySettings, NumberRange> = {
  spacingMetres: { min: 10, max: 500 },
  speedKmPerHour: { min: 0.5, max: 8 },
  stopMinutesPerKm: { min: 0, max: 120 },
};

export interface SurveyEffort {
  lengthMetres: number;
  durationMinutes: number;
}

export interface SurveyRoute {
  lines: Position[][];
  transectCount: number;
  /** `lines` holds one transect in this many, to stay within MAX_DRAWN_TRANSECTS. */
  drawingInterval: number;
}

/** The length is that of the transects plus the edges that connect them, which add up to the width. */
export function estimateEffort(area: SurveyArea, settings: SurveySettings): SurveyEffort {
  const lengthMetres = area.areaSquareMetres / settings.spacingMetres + area.widthMetres;
  const minutesPerKm = 60 / settings.speedKmPerHour + settings.stopMinutesPerKm;
  return { lengthMetres, durationMinutes: (lengthMetres / 1000) * minutesPerKm };
}

/** Lays parallel transects `spacingMetres` apart, centred on the polygon's width. */
export function planRoute(area: SurveyArea, spacingMetres: number): SurveyRoute {
  const transectCount = Math.max(1, Math.round(area.widthMetres / spacingMetres));
  const drawingInterval = Math.ceil(transectCount / MAX_DRAWN_TRANSECTS);
  const marginMetres = (area.widthMetres - (transectCount - 1) * spacingMetres) / 2;
  const firstOrdinate = Math.min(...area.outline.map(({ y }) => y)) + marginMetres;
  const ordinates = Array.from(
    { length: Math.ceil(transectCount / drawingInterval) },
    (_, index) => firstOrdinate + index * drawingInterval * spacingMetres,
  );
  const lines = traceRouteLines(area.outline, ordinates).map((line) => line.map(area.toPosition));
  return { lines, transectCount, drawingInterval };
}
