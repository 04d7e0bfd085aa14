/** Gives each test in the calling scope fake timers, with one frame every `frameDurationMs`. */
export function setUpFakeAnimationFrames(frameDurationMs) {
  beforeEach(() => {
    jest.useFakeTimers();
    jest
      .spyOn(global, 'requestAnimationFrame')
      .mockImplementation((callback) => setTimeout(() => callback(Date.now()), frameDurationMs));
    jest.spyOn(global, 'cancelAnimationFrame').mockImplementation(clearTimeout);
  });

  afterEach(() => {
    jest.clearAllTimers();
    requestAnimationFrame.mockRestore();
    cancelAnimationFrame.mockRestore();
    jest.useRealTimers();
  });
}
