/** Runs in the page. Reads each mark's value and column from its position against the axis. */
export function measureChart() {
  const getCenterY = element => {
    const {top, bottom} = element.getBoundingClientRect();
    return (top + bottom) / 2;
  };
  const ticks = [...document.querySelectorAll('[data-testid^="axis-tick:"]')].map(element => ({
    value: Number(element.dataset.testid.split(':')[1]),
    y: getCenterY(element),
  }));
  const valuePerPixel = (ticks[1].value - ticks[0].value) / (ticks[0].y - ticks[1].y);
  const getValue = y => ticks[0].value + (ticks[0].y - y) * valuePerPixel;

  function measureColumnOffset({left, right}) {
    const x = (left + right) / 2;
    const column = document
      .elementFromPoint(x, ticks[0].y)
      .closest('button')
      .getBoundingClientRect();
    return x - (column.left + column.right) / 2;
  }

  const isBar = element => getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
  const marks = [...document.querySelectorAll('[data-testid=chart-marks] :is(div, circle)')]
    .filter(element => element.tagName === 'circle' || isBar(element))
    .map(element => {
      const rectangle = element.getBoundingClientRect();
      const edges =
        element.tagName === 'circle' ? [getCenterY(element)] : [rectangle.bottom, rectangle.top];
      return {edgeValues: edges.map(getValue), columnOffset: measureColumnOffset(rectangle)};
    });
  return {valuePerPixel, marks};
}
