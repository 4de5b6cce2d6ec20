import type { Cue, FeedbackService } from '../../src/services/feedbackService';

export interface FakeFeedback extends FeedbackService {
  readonly cues: { cue: Cue; isSoundOn: boolean }[];
  readonly announcements: string[];
}

export function createFakeFeedback(): FakeFeedback {
  const cues: FakeFeedback['cues'] = [];
  const announcements: string[] = [];
  return {
    cues,
    announcements,
    playCue: (cue, isSoundOn) => void cues.push({ cue, isSoundOn }),
    playSelectionHaptic: () => undefined,
    announce: (message) => void announcements.push(message),
  };
}
