/** Decimal digits of a vertex, which make about 11 m. */
export const BORDER_PRECISION = 4;

export type BorderBounds = [south: number, west: number, north: number, east: number];

/** Consecutive edges of one ring. A lookup decodes only the chunks whose bounds concern it. */
export type BorderChunk = [bounds: BorderBounds, polyline: string];

/** `chunks` covers the outer ring and the holes. No polygon crosses longitude 180. */
export type BorderPolygon = { code: string; bounds: BorderBounds; chunks: BorderChunk[] };
