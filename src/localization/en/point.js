export const point = {
  title: 'Point mode',
  facingGround: 'Raise your phone to the sky',
  sensorsSilent: 'The motion sensors are not answering. Point mode is off.',
  resetOffset: 'Reset compass correction of {{offset}}',
  showDetails: '{{name}}, show details',
  hint: {
    title: 'Hold it up to the sky',
    message: 'Drag sideways to line the map up with the real stars.',
    dismiss: 'Got it',
  },
  calibration: {
    title: 'Calibrate the compass',
    message: 'Wave the phone in a figure of eight, away from magnets and metal.',
    dismiss: 'Dismiss compass warning',
  },
  otherSky: {
    time: 'Not the sky right now',
    place: 'Not the sky where you are',
    placeAndTime: 'Not the sky here and now',
    action: 'Show mine',
    label: '{{status}}. Show mine',
  },
  guide: {
    left: 'Turn left',
    right: 'Turn right',
    up: 'Aim higher',
    down: 'Aim lower',
    found: 'In the circle',
    announcement: '{{name}}: {{instruction}}',
    sunWarning: 'Never look at the Sun. It can harm your eyes, so no arrow leads there.',
    nearSunWarning: 'Never look at the Sun. This is too close to it, so no arrow leads there.',
  },
  align: {
    title: 'Align on an object',
    prompt: 'Pick one that you can see in the real sky. Aiming at it corrects the compass.',
    emptyTitle: 'Nothing to align on yet',
    emptyMessage:
      'No Moon, planet or bright star is in clear view. Try again after dusk, or drag the sky sideways to correct it.',
    aimTitle: 'Aim at the real {{name}}',
    aimMessage:
      'Face it, and hold the phone square on at arm’s length so that the circle covers it.',
    position: 'Look {{compassPoint}}, {{altitude}} up',
    confirm: 'Tap to align',
    tooLow: 'It is higher in the sky than that. Aim higher and try again.',
    tooHigh: 'It is lower in the sky than that. Aim lower and try again.',
    done: 'Aligned. Compass correction: {{offset}}',
  },
};
