/** Pads the last row with null to `columnCount` cells. */
export function splitIntoRows<Cell>(
  cells: Cell[],
  columnCount: number,
): (Cell | null)[][] {
  return Array.from(
    { length: Math.ceil(cells.length / columnCount) },
    (_row, rowIndex) =>
      Array.from(
        { length: columnCount },
        (_cell, columnIndex) =>
          cells[rowIndex * columnCount + columnIndex] ?? null,
      ),
  );
}
