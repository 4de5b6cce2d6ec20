import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { createFeedbackService } from '../../src/device/feedbackService';
import { flushPromises } from '../support/flushPromises';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics');

let playerCalls;

beforeEach(() => {
  jest.clearAllMocks();
  playerCalls = [];
  createAudioPlayer.mockReturnValue({
    play: () => playerCalls.push('play'),
    seekTo: async (positionSec) => playerCalls.push(`seekTo ${positionSec}`),
  });
});

async function playCue(cue, isSoundOn, feedback = createFeedbackService()) {
  feedback.playCue(cue, isSoundOn);
  await flushPromises();
}

it('plays a chime over music and in silent mode', async () => {
  await playCue('tick', true);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
  });
});

it('rewinds a chime before it plays again', async () => {
  const feedback = createFeedbackService();

  await playCue('tick', true, feedback);
  await playCue('tick', true, feedback);

  expect(playerCalls).toEqual(['play', 'seekTo 0', 'play']);
});

it('plays no chime when sound is off', async () => {
  await playCue('finish', false);

  expect(playerCalls).toEqual([]);
});

it.each([
  ['nextMove', 'impactAsync', ['heavy']],
  ['switchSides', 'impactAsync', ['heavy']],
  ['finish', 'notificationAsync', ['success']],
  ['tick', 'selectionAsync', []],
  ['shutter', 'selectionAsync', []],
])('plays the haptic of %s with %s, also when sound is off', async (cue, method, parameters) => {
  await playCue(cue, false);

  expect(jest.mocked(Haptics)[method].mock.calls).toEqual([parameters]);
});

it('logs an audio failure instead of throwing it', async () => {
  const error = new Error('Audio session unavailable');
  setAudioModeAsync.mockRejectedValueOnce(error);
  const logSpy = jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await playCue('finish', true);

  expect(logSpy).toHaveBeenCalledWith(error);
});

it('queues an announcement behind current speech', () => {
  createFeedbackService().announce('Switch sides');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Switch sides',
    { queue: true },
  );
});
