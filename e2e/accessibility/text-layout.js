/** Runs in the page. Lists the texts of the top screen or dialog that are clipped or overlap. */
export function findTextLayoutProblems() {
  // Slanted text leans out of its box by a few pixels.
  const TOLERANCE_PX = 3;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];
  const isScrollable = (style, axis) => ['auto', 'scroll'].includes(style[axis.overflow]);
  const isSurface = (style) =>
    style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderLeftWidth !== '0px';

  /** The boxes of a text's lines, without the empty space above and below the glyphs. */
  function getLineBoxes(node) {
    return [...node.data.matchAll(/\S+/g)].flatMap((word) => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
        left: left + height * 0.1,
        right: right - height * 0.1,
        top: top + height * 0.15,
        bottom: bottom - height * 0.15,
      }));
    });
  }

  /** Whether a text is cut off, or runs over the edge of the surface that it lies on. */
  function isClipped({ element, boxes }, axis) {
    let surface;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (isScrollable(style, axis)) return false;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = (box) =>
        box[axis.start] < bounds[axis.start] - TOLERANCE_PX ||
        box[axis.end] > bounds[axis.end] + TOLERANCE_PX;
      if (isSurface(style)) surface ??= ancestor;
      const isBoundary = ancestor === surface || style[axis.overflow] !== 'visible';
      if (isBoundary && boxes.some(isOutside)) return true;
    }
    return false;
  }

  function findScrollContainer(element) {
    if (!element || AXES.some((axis) => isScrollable(getComputedStyle(element), axis)))
      return element;
    return findScrollContainer(element.parentElement);
  }

  const areOverlapping = (first, second) =>
    AXES.every(
      ({ start, end }) =>
        Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > TOLERANCE_PX,
    );

  const layer = document.querySelector('[role="dialog"]') ?? document.querySelector('#root');
  const texts = [...layer.querySelectorAll(':not([aria-hidden="true"] [role="main"] *)')]
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .flatMap((element) =>
      [...element.childNodes]
        .filter((node) => node instanceof Text && node.data.trim())
        .map((node) => ({
          element,
          content: node.data,
          boxes: getLineBoxes(node),
          container: findScrollContainer(element),
        })),
    );

  // Scrolling frees a text from anything that floats above its container.
  const findOverlaps = (text, index) =>
    texts
      .slice(index + 1)
      .filter(({ container }) => container === text.container)
      .filter(({ boxes }) =>
        boxes.some((box) => text.boxes.some((other) => areOverlapping(box, other))),
      )
      .map(({ content }) => `overlap: ${text.content} / ${content}`);

  return [
    ...texts
      .filter((text) => AXES.some((axis) => isClipped(text, axis)))
      .map(({ content }) => `clipped: ${content}`),
    ...texts.flatMap(findOverlaps),
  ];
}
