import { JOINTS, type AnimationClip } from '../pose/clip';
import { CLIP_FORMAT } from '../transfer/readDocument';
import type { AiPrompt } from './aiClient';
import { CLIP_INSTRUCTIONS, CLIP_REVISION_INSTRUCTIONS } from './clipInstructions';
import { describeArray, describeEnum, describeObject } from './jsonSchema';
import { formatUserText } from './promptText';

interface ClipPromptInput {
  name: string;
  description: string;
  cues: readonly string[];
  revision?: { clip: AnimationClip; feedback: string };
}

/** The JSON in the user text of a clip prompt. */
export interface ClipRequest extends Omit<ClipPromptInput, 'revision'> {
  currentClip?: AnimationClip;
  feedback?: string;
}

const numbersSchema = describeArray({ type: 'number' });

const trackSchema = describeObject({
  joint: describeEnum(JOINTS),
  keys: describeArray(describeObject({ t: { type: 'number' }, rot: numbersSchema })),
});

const clipSchema = describeObject({
  skeleton: describeEnum([CLIP_FORMAT.name]),
  fps: { type: 'integer' },
  durationSec: { type: 'number' },
  loop: { type: 'boolean' },
  airborne: describeArray(numbersSchema),
  tracks: describeArray(trackSchema),
});

export function buildClipPrompt({ name, description, cues, revision }: ClipPromptInput): AiPrompt {
  const request: ClipRequest = {
    name,
    description,
    cues,
    currentClip: revision?.clip,
    feedback: revision?.feedback,
  };
  return {
    system: revision ? `${CLIP_INSTRUCTIONS}\n\n${CLIP_REVISION_INSTRUCTIONS}` : CLIP_INSTRUCTIONS,
    user: formatUserText(request),
    schemaName: 'animation_clip',
    schema: clipSchema,
  };
}
