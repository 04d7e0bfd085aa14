import { defineThumbnail } from './defineThumbnail';

defineThumbnail(
  'welcome',
  {
    placeId: 'stonehenge',
    viewpointId: 'avenue',
    moment: { year: 2026, month: 11, day: 8, event: 'set', altitudeDeg: -11 },
    camera: { azDeg: 229, altDeg: 30, fovDeg: 68 },
  },
  { width: 1080, height: 1640 },
);
