import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import finishChime from '../../assets/sounds/finish.wav';
import nextMoveChime from '../../assets/sounds/next-move.wav';
import shutterChime from '../../assets/sounds/shutter.wav';
import switchSidesChime from '../../assets/sounds/switch-sides.wav';
import tickChime from '../../assets/sounds/tick.wav';
import type { Cue, FeedbackService } from '../services/feedbackService';
import { logError } from './logError';

const CHIME_ASSET_IDS: Record<Cue, number> = {
  nextMove: nextMoveChime,
  switchSides: switchSidesChime,
  finish: finishChime,
  tick: tickChime,
  shutter: shutterChime,
};

async function playHaptic(cue: Cue): Promise<void> {
  switch (cue) {
    case 'nextMove':
    case 'switchSides':
      return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    case 'finish':
      return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    case 'tick':
    case 'shutter':
      // A stronger vibration would shake a propped-up phone as it takes the photo.
      return Haptics.selectionAsync();
  }
}

export function createFeedbackService(): FeedbackService {
  const players = new Map<Cue, AudioPlayer>();

  async function playChime(cue: Cue): Promise<void> {
    // The user starts each timer and then looks away from the phone, so the app's sound setting
    // decides, not the ring switch.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
    let player = players.get(cue);
    if (player === undefined) {
      player = createAudioPlayer(CHIME_ASSET_IDS[cue]);
      players.set(cue, player);
    } else {
      // A player stays at the end of its sound.
      await player.seekTo(0);
    }
    player.play();
  }

  return {
    playCue(cue, isSoundOn) {
      playHaptic(cue).catch(logError);
      if (isSoundOn) playChime(cue).catch(logError);
    },
    playSelectionHaptic() {
      Haptics.selectionAsync().catch(logError);
    },
    announce(message) {
      // Without `queue`, VoiceOver drops an announcement that coincides with a focus change.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    },
  };
}
