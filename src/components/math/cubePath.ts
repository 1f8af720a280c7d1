const CORNER_RADIUS = 0.2;

/** Returns SVG path data for a rounded rectangle at (`x`, `y`), in cube sides. */
export function getCubePath(x: number, y: number, width: number, height: number): string {
  const r = CORNER_RADIUS;
  const corner = `a${r} ${r} 0 0 1`;
  return [
    `M${x + r} ${y}`,
    `H${x + width - r}${corner} ${r} ${r}`,
    `V${y + height - r}${corner} ${-r} ${r}`,
    `H${x + r}${corner} ${-r} ${-r}`,
    `V${y + r}${corner} ${r} ${-r}Z`,
  ].join('');
}
