import {
  createDragAction,
  createButtonAction,
  createTabAction,
  createSliderAction,
  createTapAction,
} from './widgetActions';

/** By lesson id: for each of the widget's goals, in order, the actions that reach it. */
export const GOAL_SOLUTIONS = {
  'orbit-cycles': [
    [createDragAction([300, 240], [82, 240])],
    [createTapAction(106, 240)],
    [createTabAction('True scale')],
  ],
  'ice-ages': [
    [createDragAction([180, 244], [255, 244])],
    [createTapAction(43, 244)],
    [createTapAction(55, 244)],
  ],
  'zodiac-ages': [
    [createDragAction([116, 58], [256, 104])],
    [createSliderAction(0.14)],
    [createSliderAction(0.82)],
  ],
  'lost-stars': [
    [createSliderAction(0.25)],
    [createTabAction('Cross: Britain'), createSliderAction(0.343)],
    [createTabAction('Orion'), createSliderAction(0.96)],
  ],
  'egyptian-calendar': [
    [createDragAction([120, 246], [30, 246])],
    [createSliderAction(0.48)],
    [createSliderAction(1)],
  ],
  'chinese-calendar': [
    [createButtonAction('Previous year')],
    [createButtonAction('Previous year')],
    Array(9).fill(createButtonAction('Next year')),
  ],
  'inca-calendar': [
    [createDragAction([138, 110], [310, 110])],
    [createDragAction([310, 110], [227, 110])],
    [createTapAction(87, 110)],
  ],
  'celtic-calendar': [
    [createDragAction([60, 84], [169, 60])],
    [createTapAction(295, 175)],
    [createTabAction('Without')],
  ],
  'metonic-cycle': [
    [createDragAction([84, 137], [172, 84])],
    [createTapAction(70, 42)],
    [createTapAction(297, 271)],
  ],
  saros: [
    [createButtonAction('Next new Moon')],
    Array(5).fill(createButtonAction('Next new Moon')),
    [createSliderAction(2 / 3)],
  ],
  pleiades: [
    [createSliderAction(0.38)],
    [createTabAction('Aotearoa'), createTapAction(225, 122)],
    [createTabAction('Andes'), createSliderAction(0.7)],
  ],
  orion: [
    [createTabAction('Maya')],
    [createTabAction('Yolŋu')],
    [createTabAction('Greek'), createSliderAction(1)],
  ],
  'milky-way': [
    [createTabAction('No lines')],
    Array(2).fill(createDragAction([20, 90], [296, 90])),
    [createTabAction('River')],
  ],
};
