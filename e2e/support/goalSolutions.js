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
    [createDragAction([300, 240], [101, 240])],
    [createTapAction(122, 240)],
    [createTabAction('True scale')],
  ],
  'ice-ages': [
    [createDragAction([180, 244], [254, 244])],
    [createTapAction(66, 244)],
    [createTapAction(77, 244)],
  ],
  'zodiac-ages': [
    [createDragAction([116, 58], [256, 104])],
    [createSliderAction(0.14)],
    [createSliderAction(0.82)],
  ],
  'lost-stars': [
    [createDragAction([166, 300], [90, 300])],
    [createTabAction('Cross: Britain'), createTapAction(116, 300)],
    [createTabAction('Orion'), createTapAction(290, 300)],
  ],
  'egyptian-calendar': [
    [createDragAction([122, 270], [40, 270])],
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
