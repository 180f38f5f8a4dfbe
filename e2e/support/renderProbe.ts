/**
 * Runs in the page. React reports each commit to the developer tools' hook, in production builds
 * too. `window.renderProbe` counts the commits, and the renders of each component by name.
 */
export function installRenderProbe() {
  /** The fiber tags of function, class, `forwardRef` and `memo` components. */
  const COMPONENT_TAGS = [0, 1, 11, 15];
  const PERFORMED_WORK_FLAG = 1;
  const probe = { commitCount: 0, renderCounts: {} };
  window.renderProbe = probe;

  function countRenders(fiber) {
    if (COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK_FLAG) {
      const name = fiber.type.displayName ?? (fiber.type.render ?? fiber.type).name;
      probe.renderCounts[name] = (probe.renderCounts[name] ?? 0) + 1;
    }
    // A subtree that React skipped keeps the flags of its last render.
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        countRenders(child);
      }
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId, root) {
      probe.commitCount += 1;
      countRenders(root.current);
    },
  };
}
