function inBrowser({state, error = null, cameras = 1, secure = true}) {
  const stop = jest.fn();
  const mediaDevices = {
    enumerateDevices: async () => Array(cameras).fill({kind: 'videoinput'}),
    getUserMedia: async () =>
      error ? Promise.reject({name: error}) : {getTracks: () => [{stop}]},
  };
  const query = async () => (state ? {state} : Promise.reject(new TypeError()));
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: {permissions: {query}, ...(secure && {mediaDevices})},
  });
  jest.resetModules();
  return {...require('./cameraAccess.web'), stop};
}

test.each([
  [{state: 'granted'}, 'granted'],
  [{state: 'prompt'}, 'unasked'],
  [{state: 'denied'}, 'blocked'],
  [{state: null}, 'unasked'],
  [{state: 'granted', cameras: 0}, 'absent'],
  [{state: 'denied', secure: false}, 'absent'],
])('a check in a browser with %j says %s', async (browser, access) => {
  expect(await inBrowser(browser).checkCamera()).toBe(access);
});

test.each([
  [{state: 'denied', error: 'NotAllowedError'}, 'blocked'],
  [{state: 'prompt', error: 'NotAllowedError'}, 'denied'],
  [{state: 'prompt', error: 'NotFoundError'}, 'absent'],
  [{state: 'granted', error: 'NotReadableError'}, 'granted'],
  [{state: null, secure: false}, 'absent'],
])('a request in a browser with %j says %s', async (browser, access) => {
  expect(await inBrowser(browser).requestCamera()).toBe(access);
});

test('a grant for one visit is remembered, and the camera let go', async () => {
  const {checkCamera, requestCamera, stop} = inBrowser({state: 'prompt'});
  await requestCamera();
  expect(stop).toHaveBeenCalledTimes(1);
  expect(await checkCamera()).toBe('granted');
});
