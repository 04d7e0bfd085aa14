import { GradientPath } from '../../components/svg/GradientPath';
import { CANVAS_WIDTH } from './canvasLayout';
import { createRectanglePath } from './shapes';

/** Fills the top `height` units of a canvas with the palette `colors`, from the top down. */
export function GradientBackdrop({ height, colors }) {
  return <GradientPath d={createRectanglePath(0, 0, CANVAS_WIDTH, height)} colors={colors} />;
}
