interface Span {
  top: number;
  height: number;
}

const MARGIN = 12;

/** The nearest scroll offset that shows `field` whole, or its top if it is taller than the `viewport`. */
export function revealOffset(field: Span, viewport: Span): number {
  const showsEnd = field.top + field.height + MARGIN - viewport.height;
  const showsStart = field.top - MARGIN;
  return Math.max(0, Math.min(Math.max(viewport.top, showsEnd), showsStart));
}
