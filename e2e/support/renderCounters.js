/** Runs in the page before the app. The draw calls of one synchronous run are one frame. */
function installCounters() {
  const objectCounts = { Buffer: 0, Texture: 0, Framebuffer: 0, VertexArray: 0 };
  const counters = { frames: [], commitCount: 0, objectCounts };
  window.renderCounters = counters;
  const { prototype } = WebGL2RenderingContext;
  let frame = null;

  function wrapMethod(name, onCall) {
    const method = prototype[name];
    prototype[name] = function callMethod(...parameters) {
      onCall(...parameters);
      return method.apply(this, parameters);
    };
  }

  function recordDraw(mode, vertexCount) {
    if (!frame) {
      frame = { drawCallCount: 0, triangleCount: 0 };
      counters.frames.push(frame);
      queueMicrotask(() => (frame = null));
    }
    frame.drawCallCount += 1;
    if (mode === prototype.TRIANGLES) frame.triangleCount += vertexCount / 3;
  }

  for (const kind of Object.keys(objectCounts)) {
    wrapMethod(`create${kind}`, () => (objectCounts[kind] += 1));
    wrapMethod(`delete${kind}`, (object) => (objectCounts[kind] -= object ? 1 : 0));
  }
  wrapMethod('drawElements', recordDraw);
  wrapMethod('drawArrays', (mode, first, count) => recordDraw(mode, count));
  wrapMethod('drawElementsInstanced', (mode, count, type, offset, instanceCount) =>
    recordDraw(mode, count * instanceCount),
  );
  wrapMethod('drawArraysInstanced', (mode, first, count, instanceCount) =>
    recordDraw(mode, count * instanceCount),
  );

  // React reports each commit to this hook, in production builds too.
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => (counters.commitCount += 1),
  };
}

/** Call before the page loads. */
export async function startRenderCounters(page) {
  await page.addInitScript(installCounters);
}

/** Resolves to the { frames, commitCount } of the page while `performAction` runs. */
export async function countRenders(page, performAction) {
  await page.evaluate(() => Object.assign(window.renderCounters, { frames: [], commitCount: 0 }));
  await performAction();
  return page.evaluate(() => window.renderCounters);
}

/** Resolves to the number of live GL objects of each kind. */
export function getGlObjectCounts(page) {
  return page.evaluate(() => window.renderCounters.objectCounts);
}
