/** Runs in the page before the app. The draw calls of one synchronous run are one frame. */
function installCounters() {
  const counters = { drawCallsByFrame: [], commitCount: 0 };
  window.renderCounters = counters;

  let isFrameOpen = false;
  const { prototype } = WebGL2RenderingContext;
  for (const name of [
    'drawArrays',
    'drawElements',
    'drawArraysInstanced',
    'drawElementsInstanced',
  ]) {
    const drawOriginal = prototype[name];
    prototype[name] = function countDrawCall(...parameters) {
      if (!isFrameOpen) {
        isFrameOpen = true;
        counters.drawCallsByFrame.push(0);
        queueMicrotask(() => (isFrameOpen = false));
      }
      counters.drawCallsByFrame[counters.drawCallsByFrame.length - 1] += 1;
      return drawOriginal.apply(this, parameters);
    };
  }

  // React reports each commit to this hook, in production builds too.
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => (counters.commitCount += 1),
  };
}

/** Call before openApp. */
export async function startRenderCounters(page) {
  await page.addInitScript(installCounters);
}

/** Resolves to the { drawCallsByFrame, commitCount } of the page while `performAction` runs. */
export async function countRenders(page, performAction) {
  await page.evaluate(() =>
    Object.assign(window.renderCounters, { drawCallsByFrame: [], commitCount: 0 }),
  );
  await performAction();
  return page.evaluate(() => window.renderCounters);
}
