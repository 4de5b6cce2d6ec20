export const DISCLAIMER =
  'Posture scores are rough wellness measures. They are not medical advice, diagnosis or treatment. If you have pain or an injury, talk to a health professional first.';

export const SHORT_DISCLAIMER = 'A rough wellness measure, not medical advice.';

export const SAFETY_NOTE = 'Move gently and stop if anything hurts.';
