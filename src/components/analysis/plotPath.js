/**
 * An SVG path through `ys` over `xs`, broken at empty values. Of the points that share a pixel
 * column only the lowest and highest are drawn, so the path is short but loses no peak.
 */
export const plotPath = ({ xs, ys }, toX, toY) => {
  const commands = [];
  let isDrawing = false;
  let run = null;

  const drawRun = () => {
    if (!run) return;
    for (const step of new Set([Math.min(run.low, run.high), Math.max(run.low, run.high)])) {
      const point = `${toX(xs[step]).toFixed(1)} ${toY(ys[step]).toFixed(1)}`;
      commands.push(`${isDrawing ? "L" : "M"}${point}`);
      isDrawing = true;
    }
    run = null;
  };

  ys.forEach((y, step) => {
    const column = Math.floor(toX(xs[step]));
    if (Number.isNaN(y) || column !== run?.column) drawRun();
    if (Number.isNaN(y)) {
      isDrawing = false;
      return;
    }
    run ??= { column, low: step, high: step };
    if (y < ys[run.low]) run.low = step;
    if (y > ys[run.high]) run.high = step;
  });
  drawRun();
  return commands.join("");
};
