import { setUpPage, TAB_ID } from 'test/screens/ios/support/setUpPage';
import { screen, waitFor } from '@testing-library/react-native';

const URL = 'https://recipes.example/';

test.each([['reload'], ['stopLoading'], ['goBack'], ['goForward'], ['loadUrl', URL], ['runScript', '1']])(
  '%s reaches the mounted view',
  (command, ...parameters) => {
    const { engine, nativeEngine } = setUpPage();

    engine[command](TAB_ID, ...parameters);

    expect(nativeEngine[command].mock.calls).toEqual([[TAB_ID, ...parameters]]);
  },
);

test('a command waits until the native view exists', () => {
  const { engine, nativeEngine, emit } = setUpPage({ isNativelyMounted: false });

  engine.loadUrl(TAB_ID, URL);
  expect(nativeEngine.loadUrl).not.toHaveBeenCalled();

  emit('onViewMounted');
  expect(nativeEngine.loadUrl.mock.calls).toEqual([[TAB_ID, URL]]);
});

test('a command for a tab without a view is dropped', () => {
  const { engine, nativeEngine, emit } = setUpPage();

  engine.loadUrl('tab-2', URL);
  emit('onViewMounted', { tabId: 'tab-2' });

  expect(nativeEngine.loadUrl).not.toHaveBeenCalled();
});

test('a waiting command is dropped when its view unmounts', () => {
  const { engine, nativeEngine, emit } = setUpPage({ isNativelyMounted: false });
  engine.loadUrl(TAB_ID, URL);

  screen.unmount();
  emit('onViewMounted');

  expect(nativeEngine.loadUrl).not.toHaveBeenCalled();
});

test('a command waits again after the native view was destroyed', () => {
  const { engine, nativeEngine, emit } = setUpPage();

  emit('onViewUnmounted');
  engine.reload(TAB_ID);

  expect(nativeEngine.reload).not.toHaveBeenCalled();
});

test('the state of an evicted tab can be discarded', () => {
  const { engine, nativeEngine } = setUpPage();

  engine.discardTabState('evicted-tab');

  expect(nativeEngine.discardTabState).toHaveBeenCalledWith('evicted-tab');
});

test.each([
  ['fit', 0.4, 0.4],
  ['normal', 0.4, 1],
  ['normal', 1, 1.5],
])('zoom level %s with a fit scale of %d sets the scale %d', async (level, fitScale, scale) => {
  const { engine, nativeEngine } = setUpPage();
  nativeEngine.getFitScale.mockResolvedValue(fitScale);

  engine.setZoomLevel(TAB_ID, level, true);

  await waitFor(() => expect(nativeEngine.setZoomScale).toHaveBeenCalledWith(TAB_ID, scale, true));
});

test('a restored scroll position is applied after the restored zoom', async () => {
  const { engine, nativeEngine } = setUpPage();
  const commands = [];
  nativeEngine.getFitScale.mockResolvedValue(1);
  nativeEngine.setZoomScale.mockImplementation(() => commands.push('zoom'));
  nativeEngine.runScript.mockImplementation((_, source) => commands.push(source));

  engine.setZoomLevel(TAB_ID, 'normal', false);
  engine.scrollToOffset(TAB_ID, 900, false);

  await waitFor(() =>
    expect(commands).toEqual(['zoom', 'window.scrollTo({"top":900,"behavior":"instant"});']),
  );
});

test('an animated scroll uses the native scroll view', async () => {
  const { engine, nativeEngine } = setUpPage();

  engine.scrollToOffset(TAB_ID, 0, true);

  await waitFor(() => expect(nativeEngine.animateScroll).toHaveBeenCalledWith(TAB_ID, 0));
});

test('normal and private site exceptions stay separate', () => {
  const { engine, nativeEngine } = setUpPage();

  engine.setSiteExceptions({
    normal: { adBlockOffSites: ['news.example'], desktopSites: [] },
    private: { adBlockOffSites: [], desktopSites: ['shop.example'] },
  });

  expect(nativeEngine.setSiteExceptions.mock.calls).toEqual([
    [false, ['news.example'], []],
    [true, [], ['shop.example']],
  ]);
});
