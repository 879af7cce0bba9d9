import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppState, DeviceEventEmitter } from 'react-native';
import { createGlContext, GL_VIEW_TEST_ID } from '../../stand-ins/native/expoGl';
import { MODAL_TEST_ID } from '../../stand-ins/native/Modal';
import { RootComponent } from './entry';

// React commits when `act` returns, so the clock moves in slices to let chained effects run.
const CLOCK_SLICE_MS = 50;
// Longer than a modal's dismissal and than the player's double-tap interval.
const INTERACTION_INTERVAL_MS = 500;

let mountedApp = null;

export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_SLICE_MS) {
    await act(async () => jest.advanceTimersByTime(CLOCK_SLICE_MS));
  }
}

export const waitUntilIdle = () => advanceTime(INTERACTION_INTERVAL_MS);

export function mountApp() {
  mountedApp = render(createElement(RootComponent));
}

export async function closeApp() {
  mountedApp?.unmount();
  mountedApp = null;
  await waitUntilIdle();
}

/** Starts the app on the current database, after closing it if it is running. */
export async function startApp() {
  await closeApp();
  mountApp();
  await waitUntilIdle();
}

/** Starts a fresh install and accepts the disclaimer. */
export async function launchApp() {
  await startApp();
  await tapControl('OK');
}

export const listOpenModals = () => screen.queryAllByTestId(MODAL_TEST_ID);

/** Returns the queries for what the user can reach: the top modal, or else the focused screen. */
function getTopLayer() {
  const topModal = listOpenModals().at(-1);
  return topModal ? within(topModal) : screen;
}

export const getControl = (name, role = 'button') => getTopLayer().getByRole(role, { name });

export const getField = (label) => getTopLayer().getByLabelText(label);

export async function tapControl(name, role) {
  fireEvent.press(getControl(name, role));
  await waitUntilIdle();
}

/** Both taps arrive before React renders again. */
export async function doubleTapControl(name) {
  const control = getControl(name);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await waitUntilIdle();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await waitUntilIdle();
}

export async function fillField(label, text) {
  fireEvent.changeText(getField(label), text);
  await waitUntilIdle();
}

/** Android delivers Back to the top modal's window, or else to the activity. */
export async function pressSystemBack() {
  const topModal = listOpenModals().at(-1);
  if (topModal) fireEvent(topModal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitUntilIdle();
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => DeviceEventEmitter.emit('appState.change', state));
}

/** The wall clock moves while the app is suspended, but no timer fires. */
export async function suspendApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

export async function resizeFigure(width, height) {
  fireEvent(screen.getByTestId(GL_VIEW_TEST_ID), 'layout', { nativeEvent: { layout: { width, height } } });
  await waitUntilIdle();
}

/** Hands the figure a new GL context and returns that context's live status. */
export async function createFigureSurface(contextOptions) {
  const { gl, status } = createGlContext(contextOptions);
  fireEvent(screen.getByTestId(GL_VIEW_TEST_ID), 'contextCreate', gl);
  await resizeFigure(300, 200);
  return status;
}
