export const exhibits = {
  play: 'Play',
  pause: 'Pause',
  goals: {
    pending: 'Try this · {{reachedCount}} of {{goalCount}} done',
    reached: 'Got it · {{reachedCount}} of {{goalCount}} done',
    complete: 'You found them all. Keep exploring!',
  },
};
