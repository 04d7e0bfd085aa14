import { defineThumbnail } from './defineThumbnail';
import descriptions from './sites.json';

for (const description of descriptions) {
  defineThumbnail(`sites/${description.placeId}`, description);
}
