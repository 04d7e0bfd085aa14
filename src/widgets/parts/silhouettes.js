// Path data with the origin on the ground at the left end.
import { createRectanglePath } from './shapes';

const TEMPLE_COLUMNS = Array.from({ length: 8 }, (_, index) =>
  createRectanglePath(8 + index * 9.4, -27, 4.2, 23),
);

/** 86 units wide and 43 high. */
export const GREEK_TEMPLE_PATH = `M0 0v-2.5h3V-5h80v2.5h3V0ZM6-27v-5h-2L43-43L82-32h-2v5Z${TEMPLE_COLUMNS.join('')}`;

/** 112 units wide and 36 high. */
export const STONEHENGE_PATH =
  'M0 0l1-20h-1v-5l34-1v6h-1l1 20h-8l0-20h-5l0 20h-8l1-20h-6l0 20Z' +
  'M39 0l2-30h-2v-6h24v6h-2l2 30h-9l-1-30h-4l-1 30Z' +
  'M67 0l1-11l4-2l2 13ZM78 0l1-21h-1v-5h22v5h-1l1 21h-8l0-21h-6l0 21ZM104 0l3-17l5 1l-1 16Z';

/** An adult who points up and to the right, and a child. 16 units wide and 22 high. */
export const OBSERVERS_PATH =
  'M1 0l0.6-9l-1-0.5l0.6-5.5l2-1.2a2.1 2.1 0 1 1 2 0l1.2 0.4l4.6-5l0.9 0.8l-4.9 6.5l-0.2 4.5l0.7 9h-2l-1.2-7.5l-1.3 7.5Z' +
  'M10.5 0l0.3-5.2h-0.8l0.6-3.8l1.3-0.7a1.8 1.8 0 1 1 1.6 0l1.3 0.7l0.6 3.8h-0.8l0.3 5.2h-1.5l-0.7-4l-0.7 4Z';
