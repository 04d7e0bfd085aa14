import { getConstellation } from '../../content/constellations';
import { useShowFigure } from '../../navigation/useShowFigure';

/** Returns `showConstellation(id)`, which opens Sky View with one of the 88 selected. */
export function useShowConstellation() {
  const showFigure = useShowFigure();
  return (id) =>
    showFigure(getConstellation(id).lines, { selectedObjectId: `constellation:${id}` });
}
