// Figures from the International Meteor Organization's calendar, valid for the present era only.
// Dates are 'MM-DD'. Radiants (at the peak) and solar longitudes are J2000 degrees.
import meteorShowers from './meteorShowers.json';

export function getMeteorShowers() {
  return meteorShowers;
}
