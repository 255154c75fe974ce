import type { Bounds, LatLon } from "../../types/geo";

// Lookups are snapped outwards to a grid of about 1 km, so that small pans reuse a reply.
const CELLS_PER_DEGREE = 100;
const COLUMNS = 360 * CELLS_PER_DEGREE;

export interface Cell {
  row: number;
  column: number;
}

/** A block of cells from its south-west one. It may run on across the antimeridian. */
export interface CellBox extends Cell {
  rows: number;
  columns: number;
}

const columnsEast = (from: number, to: number) =>
  (((to - from) % COLUMNS) + COLUMNS) % COLUMNS;

export const cellAt = ({ lat, lon }: LatLon): Cell => ({
  row: Math.floor(lat * CELLS_PER_DEGREE),
  column: Math.floor((lon + 180) * CELLS_PER_DEGREE),
});

export function boxAround({ south, west, north, east }: Bounds): CellBox {
  const first = cellAt({ lat: south, lon: west });
  const lastRow = Math.floor(north * CELLS_PER_DEGREE);
  const lastColumn = Math.floor(
    (east + (east < west ? 540 : 180)) * CELLS_PER_DEGREE,
  );
  return {
    ...first,
    rows: lastRow - first.row + 1,
    columns: lastColumn - first.column + 1,
  };
}

export function boundsOf({ row, column, rows, columns }: CellBox): Bounds {
  const longitude = (edge: number) => (edge - COLUMNS / 2) / CELLS_PER_DEGREE;
  const eastEdge = column + columns;
  return {
    south: row / CELLS_PER_DEGREE,
    west: longitude(column),
    north: (row + rows) / CELLS_PER_DEGREE,
    east: longitude(eastEdge > COLUMNS ? eastEdge - COLUMNS : eastEdge),
  };
}

export const holds = (box: CellBox, { row, column }: Cell) =>
  row >= box.row &&
  row < box.row + box.rows &&
  columnsEast(box.column, column) < box.columns;

export const cellCount = ({ rows, columns }: CellBox) => rows * columns;

export const cellsIn = (box: CellBox): Cell[] =>
  Array.from({ length: cellCount(box) }, (_, index) => ({
    row: box.row + Math.floor(index / box.columns),
    column: box.column + (index % box.columns),
  }));

/** The box with a margin of its own size on every side. */
export const surroundings = ({
  row,
  column,
  rows,
  columns,
}: CellBox): CellBox => ({
  row: row - rows,
  column: column - columns,
  rows: 3 * rows,
  columns: 3 * columns,
});
