// In points. CHARACTER_WIDTH is the average advance of the chart's font.
const CHARACTER_WIDTH = 6.2;
const LABEL_HEIGHT = 13;
const LABEL_GAP = 5;

// Positions along a line, from its end, that a label tries in turn.
const ANCHOR_RATIOS = [1, 0.9, 0.8, 0.75, 0.7, 0.65, 0.6, 0.5, 0.4, 0.3];

/** `points` are evenly spaced, and `x` is within their span. */
function interpolateY(points, x) {
  const lastPoint = points.at(-1);
  if (x >= lastPoint.x) return lastPoint.y;

  const position = ((x - points[0].x) / (lastPoint.x - points[0].x)) * (points.length - 1);
  const previous = points[Math.floor(position)];
  const next = points[Math.ceil(position)];
  return previous.y + (next.y - previous.y) * (position % 1);
}

function doBoxesOverlap(first, second) {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}

function doesLineCrossBox({ points }, box) {
  const left = Math.max(box.left, points[0].x);
  const right = Math.min(box.right, points.at(-1).x);
  if (left > right) return false;

  const edgeYs = [interpolateY(points, left), interpolateY(points, right)];
  return doBoxesOverlap(box, { left, right, top: Math.min(...edgeYs), bottom: Math.max(...edgeYs) });
}

function listCandidateBoxes({ label, points }, isBelow) {
  const width = label.length * CHARACTER_WIDTH;
  const isFalling = points.at(-1).y >= points[0].y;
  const isLeftOfLine = isBelow === isFalling;

  return ANCHOR_RATIOS.map((ratio) => {
    const x = points[0].x + ratio * (points.at(-1).x - points[0].x);
    const y = interpolateY(points, x);
    const left = isLeftOfLine ? x - LABEL_GAP - width : x + LABEL_GAP;
    const top = isBelow ? y + LABEL_GAP : y - LABEL_GAP - LABEL_HEIGHT;
    return { left, right: left + width, top, bottom: top + LABEL_HEIGHT };
  });
}

/**
 * Returns `{ line, box }` for each line whose label fits in the plot area without touching a line or another
 * label. The lowest of several lines is labelled from below, and the others from above.
 */
export function positionLineLabels({ lines, width, height }) {
  const labels = [];
  const isInsidePlot = (box) => box.left >= 0 && box.right <= width && box.top >= 0 && box.bottom <= height;
  const isFree = (box) =>
    isInsidePlot(box) &&
    !labels.some((label) => doBoxesOverlap(label.box, box)) &&
    !lines.some((line) => doesLineCrossBox(line, box));

  const firstEndX = Math.min(...lines.map(({ points }) => points.at(-1).x));
  const getY = ({ points }) => interpolateY(points, Math.max(firstEndX, points[0].x));
  const linesFromLowest = [...lines].sort((first, second) => getY(second) - getY(first));
  linesFromLowest.forEach((line, index) => {
    const box = listCandidateBoxes(line, index === 0 && lines.length > 1).find(isFree);
    if (box) labels.push({ line, box });
  });
  return labels;
}
