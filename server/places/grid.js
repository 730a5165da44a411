// Places are stored, read and cached by cell: a twentieth of a degree each way, numbered in rows from the south-west.
// Place files hold these numbers, so the grid is part of their format.
import { addTo } from '../addTo.js';
import { boxesOf } from './area.js';

const CELLS_PER_DEGREE = 20;
const [ROWS, COLUMNS] = [180 * CELLS_PER_DEGREE, 360 * CELLS_PER_DEGREE];

const rowOf = (lat) => Math.min(Math.floor((lat + 90) * CELLS_PER_DEGREE), ROWS - 1);
const columnOf = (lng) => Math.min(Math.floor((lng + 180) * CELLS_PER_DEGREE), COLUMNS - 1);

export const cellOf = ({ lat, lng }) => rowOf(lat) * COLUMNS + columnOf(lng);

export function areaOfCell(cell) {
    const west = (cell % COLUMNS) / CELLS_PER_DEGREE - 180;
    const south = Math.floor(cell / COLUMNS) / CELLS_PER_DEGREE - 90;
    return { west, south, east: west + 1 / CELLS_PER_DEGREE, north: south + 1 / CELLS_PER_DEGREE };
}

export function middleOfCell(cell) {
    const { west, south, east, north } = areaOfCell(cell);
    return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Calls `visit(first, last)` for each run of consecutive cells that an area touches. */
export function forEachRun(area, visit) {
    for (const { west, south, east, north } of boxesOf(area)) {
        for (let row = rowOf(south); row <= rowOf(north); row += 1) {
            visit(row * COLUMNS + columnOf(west), row * COLUMNS + columnOf(east));
        }
    }
}

/** `[cell, points]` for each cell that holds any, in the order of the cells. */
export function groupByCell(points) {
    const groups = new Map();
    for (const point of points) addTo(groups, cellOf(point), point);
    return [...groups].sort((a, b) => a[0] - b[0]);
}
