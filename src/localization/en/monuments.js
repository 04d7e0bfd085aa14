export const monuments = {
  viewpointButton: 'Viewpoint: {{name}}',
  viewpointsTitle: 'Where to stand',
  notBuilt_one: 'Not built for another year',
  notBuilt_other: 'Not built for another {{count, number}} years',
};
