// A box is { left, top, right, bottom } in page pixels.

export function areIntersecting(first, second, verticalTolerancePx = 0) {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > 0 && height > verticalTolerancePx;
}

export function isOverflowing(box, container, tolerancePx = 0) {
  const { left, top, right, bottom } = container;
  const overflow = Math.max(left - box.left, top - box.top, box.right - right, box.bottom - bottom);
  return overflow > tolerancePx;
}
