import { dragCanvas, pressButton, selectTab, setSlider, tapCanvas } from './lessons';

/** By lesson id: for each of the widget's goals, in order, the actions that reach it. */
export const GOAL_SOLUTIONS = {
  'orbit-cycles': [
    [dragCanvas([300, 240], [82, 240])],
    [tapCanvas(106, 240)],
    [selectTab('True scale')],
  ],
  'ice-ages': [[dragCanvas([180, 244], [255, 244])], [tapCanvas(43, 244)], [tapCanvas(55, 244)]],
  'zodiac-ages': [[dragCanvas([116, 58], [256, 104])], [setSlider(0.14)], [setSlider(0.855)]],
  'lost-stars': [
    [setSlider(0.25)],
    [selectTab('Cross: Britain'), setSlider(0.343)],
    [selectTab('Orion'), setSlider(0.96)],
  ],
  'egyptian-calendar': [[dragCanvas([120, 246], [30, 246])], [setSlider(0.48)], [setSlider(1)]],
  'chinese-calendar': [
    [pressButton('Previous year')],
    [pressButton('Previous year')],
    Array(9).fill(pressButton('Next year')),
  ],
  'inca-calendar': [
    [dragCanvas([138, 110], [310, 110])],
    [dragCanvas([310, 110], [227, 110])],
    [tapCanvas(87, 110)],
  ],
  'celtic-calendar': [
    [dragCanvas([60, 84], [169, 60])],
    [tapCanvas(295, 175)],
    [selectTab('Without')],
  ],
  'metonic-cycle': [[dragCanvas([84, 137], [172, 84])], [tapCanvas(70, 42)], [tapCanvas(297, 271)]],
  saros: [
    [pressButton('Next new Moon')],
    Array(5).fill(pressButton('Next new Moon')),
    [setSlider(2 / 3)],
  ],
  pleiades: [
    [setSlider(0.38)],
    [selectTab('Aotearoa'), tapCanvas(225, 122)],
    [selectTab('Andes'), setSlider(0.7)],
  ],
  orion: [[selectTab('Maya')], [selectTab('Yolŋu')], [selectTab('Greek'), setSlider(1)]],
  'milky-way': [
    [selectTab('No lines')],
    Array(2).fill(dragCanvas([20, 90], [296, 90])),
    [selectTab('River')],
  ],
};
