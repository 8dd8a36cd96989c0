/* eslint-env es2020 */

/**
 * Stands in for all that is native below the iOS bundle. It is a plain script,
 * evaluated in the bundle's own realm. Views are plain objects with no layout,
 * and a call that nothing here answers does nothing.
 */
globalThis.installNativeHost = ({ query, report }) => {
  const WARNING = 2;
  const inert = (known = {}) =>
    new Proxy(known, {
      get: (_, name) =>
        name in known || name === 'then' || typeof name === 'symbol'
          ? known[name]
          : () => ({ remove() {} }),
    });
  const constants = values => ({ getConstants: () => values });
  const replying = value => async () => JSON.stringify({ value });

  const frame = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  const host = { views: [], snapshot: null, activity: null };
  const keeping = name => async json => {
    host[name] = JSON.parse(json);
    return '{}';
  };

  const modules = {
    PlatformConstants: constants({
      osVersion: '17.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    DeviceInfo: constants({ Dimensions: { window: frame, screen: frame } }),
    AppState: constants({ initialAppState: 'active' }),
    RNCSafeAreaContext: constants({ initialWindowMetrics: { frame, insets } }),
    NativeMicrotasksCxx: {
      queueMicrotask: job => Promise.resolve().then(job).catch(report),
    },
    // No answer leaves each flag at its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { has: () => true, get: () => () => null },
    ),
    NativePerformanceCxx: null,
    ExceptionsManager: { reportException: ({ message }) => report(message) },
    LinkingManager: { getInitialURL: async () => null },
    RNAsyncStorage: { getValues: async () => [], setValues: async () => [] },
    RNDocumentPicker: {
      pick: async () => [
        { uri: 'file:///Garden.md', name: 'Garden.md', size: 20 },
      ],
    },
    FileAccess: { readFile: async () => btoa('- [x] Dig\n- [ ] Sow\n') },
    NotifeeApiModule: {
      getNotificationSettings: async () => ({ authorizationStatus: 0 }),
      requestPermission: async () => ({ authorizationStatus: 0 }),
    },
    NativeFurrowSystem: { utcOffsetMin: () => 60 },
    NativeFurrowCloud: { account: replying({ status: 'noAccount' }) },
    NativeFurrowStore: {
      price: replying('€15'),
      ownership: replying({ premium: false, productId: 'premium' }),
    },
    NativeFurrowWidgets: {
      publishSnapshot: keeping('snapshot'),
      showActivity: keeping('activity'),
      endActivity: replying(true),
    },
  };

  const clone = (view, props, children) => ({
    ...view,
    props: { ...view.props, ...props },
    children,
  });
  const execute = async (sql, params) => ({
    rows: [],
    rawRows: await query(sql, params),
  });

  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: (message, level) => level >= WARNING && report(message),
    nativeModuleProxy: new Proxy(modules, {
      get: (_, name) => (modules[name] === null ? null : inert(modules[name])),
    }),
    nativeFabricUIManager: inert({
      createNode: (_tag, _type, _root, props, fiber) => ({
        props,
        fiber,
        children: [],
      }),
      cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
      cloneNodeWithNewChildren: view => clone(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
      createChildSet: () => [],
      appendChild: (parent, view) => parent.children.push(view),
      appendChildToSet: (views, view) => views.push(view),
      completeRoot: (_root, views) => (host.views = views),
    }),
    __OPSQLiteProxy: { open: () => inert({ execute, executeRaw: execute }) },
    __workletsModuleProxy: inert(),
    __reanimatedModuleProxy: inert(),
    requestAnimationFrame: draw => setTimeout(() => draw(Date.now()), 16),
    cancelAnimationFrame: clearTimeout,
  });
  return host;
};
