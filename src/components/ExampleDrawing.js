import { getSkyObject } from '../content/skyObjects';
import { FigureChart } from './FigureChart';

/** The Teapot in the colour of a user's drawing. It takes the size props of FigureChart. */
export function ExampleDrawing(chartProps) {
  const { lines } = getSkyObject('asterism:teapot').record;
  return (
    <FigureChart lines={lines} lineColor="userConstellation" rotationDeg={0} {...chartProps} />
  );
}
