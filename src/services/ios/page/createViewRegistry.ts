type Command = () => void;

/**
 * React runs effects before Fabric has created the native view, so a command sent in between waits
 * here. The two life cycles are tracked separately, because an effect can run again (Strict Mode,
 * Fast Refresh) while the native view stays.
 */
export interface ViewRegistry {
  /** Called when React mounts a page view. Returns the function to call when it unmounts. */
  registerView(tabId: string): () => void;
  setNativeViewMounted(tabId: string, isMounted: boolean): void;
  hasView(tabId: string): boolean;
  /** Drops `command` when the tab has no page view. */
  runWhenMounted(tabId: string, command: Command): void;
}

export function createViewRegistry(): ViewRegistry {
  /** Has an entry for each page view that React has mounted. */
  const pendingCommandsByTabId = new Map<string, Command[]>();
  const nativelyMountedTabIds = new Set<string>();

  function runPendingCommands(tabId: string): void {
    if (nativelyMountedTabIds.has(tabId)) {
      const commands = pendingCommandsByTabId.get(tabId)?.splice(0);
      commands?.forEach(command => command());
    }
  }

  return {
    registerView(tabId) {
      pendingCommandsByTabId.set(tabId, []);
      return () => pendingCommandsByTabId.delete(tabId);
    },
    setNativeViewMounted(tabId, isMounted) {
      if (isMounted) {
        nativelyMountedTabIds.add(tabId);
        runPendingCommands(tabId);
      } else {
        nativelyMountedTabIds.delete(tabId);
      }
    },
    hasView: tabId => pendingCommandsByTabId.has(tabId),
    runWhenMounted(tabId, command) {
      pendingCommandsByTabId.get(tabId)?.push(command);
      runPendingCommands(tabId);
    },
  };
}
