import type { Section } from '../layout/sections';
import type { Questionnaire } from '../questions';
import { DAYLIO_PRESET } from './daylio';
import { DAYNOTCH_PRESET } from './daynotch';
import { LOOP_PRESET, mayBeLoopFile } from './loop';
import { NOMIE_DAILY_PRESET, NOMIE_PRESET } from './nomie';
import { OPEN_SCALE_PRESET } from './openScale';
import type { Preset } from './preset';
import { TRACK_AND_GRAPH_PRESET } from './trackAndGraph';

const PRESETS = [
  DAYNOTCH_PRESET,
  TRACK_AND_GRAPH_PRESET,
  DAYLIO_PRESET,
  NOMIE_PRESET,
  NOMIE_DAILY_PRESET,
  OPEN_SCALE_PRESET,
  LOOP_PRESET,
];

export function choosePreset(section: Section, questionnaire: Questionnaire): Preset | null {
  const certainPreset = PRESETS.find(preset => preset.isMatch(section));
  if (certainPreset || !mayBeLoopFile(section)) {
    return certainPreset ?? null;
  }
  const answer = questionnaire.resolveQuestion({
    id: 'source',
    topic: 'source',
    options: [{ value: 'otherSource' }, { value: 'loop' }],
    inferredAnswer: null,
  });
  return answer === 'loop' ? LOOP_PRESET : null;
}
