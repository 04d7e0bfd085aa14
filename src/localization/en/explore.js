export const explore = {
  sectionLabel: 'What to explore',
  sections: { sites: 'Sites', stories: 'Stories', nights: 'Nights', saved: 'Saved' },
  siteCaption: '{{region}} · {{year}}',
  builtCaption: '{{region}} · built about {{year}}',
  viewSky: 'View sky here',
  alignments: 'Alignments',
  suggestedDates: 'Suggested dates',
  approximations: 'What is approximate',
  notAffiliated: 'Thuban is not affiliated with any site authority.',
  plan: {
    label: 'Plan of {{name}}, north at the top, with a numbered line for each alignment',
    scale: '{{length}} m',
  },
  statuses: { established: 'Established', plausible: 'Plausible', disputed: 'Disputed' },
  statusLegend:
    'Established: widely accepted by scholars. Plausible: it fits, but intent is unproven. Disputed: scholars disagree.',
  bearings: {
    published: '{{direction}} {{azimuth}}, published',
    computed: '{{direction}} about {{azimuth}}, from the plan',
    estimated: '{{direction}} about {{azimuth}}, estimated',
    solved: '{{direction}} about {{azimuth}}, calculated, not surveyed',
  },
  alignmentHint: 'Shows this event in the sky',
};
