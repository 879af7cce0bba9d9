import { buildClipPrompt } from '@/core/ai/clipPrompt';
import { MINUTES_RANGE } from '@/core/ai/generatorChoices';
import { buildProgramPrompt } from '@/core/ai/programPrompt';
import { listWarnings } from '@/core/ai/programWarnings';
import { verifyCredentials } from '@/core/ai/verifyCredentials';
import { readClip } from '@/core/transfer/readClip';
import { createSampleAiClient } from '../../stand-ins/fakeAiClient';
import { buildChoices, exercises, exercisesById, listExerciseNames, readReply } from './helpers';

const client = createSampleAiClient();

async function generateProgram(choices, { language = 'en', revision } = {}) {
  const reply = await client.complete(buildProgramPrompt({ choices, exercises, language, revision }));
  return readReply(reply, choices, language).value;
}

async function generateClip(revision) {
  const reply = await client.complete(
    buildClipPrompt({ name: 'Squat', description: '', cues: [], revision }),
  );
  return readClip(reply).value.clip;
}

describe('createSampleAiClient', () => {
  it.each([
    ['en', /sample/i],
    ['es', /ejemplo/i],
  ])('names the program as a sample in %s', async (language, expectedName) => {
    const { checked } = await generateProgram(buildChoices(), { language });
    expect(checked.name).toMatch(expectedName);
  });

  it('gives a program without warnings for every allowed duration', async () => {
    for (let minutes = MINUTES_RANGE.min; minutes <= MINUTES_RANGE.max; minutes++) {
      const { checked, target } = await generateProgram(buildChoices({ minutes }));
      expect(listWarnings(checked, target, exercisesById)).toEqual([]);
    }
  });

  it('reports the minutes and restrictions of the free text', async () => {
    const { target } = await generateProgram(buildChoices({ goal: '20 min, beginner, no jumps' }));
    expect(target).toMatchObject({ minutes: 20, restrictions: ['noJumps'] });
  });

  it.each(['en', 'es'])('changes an exercise in each revision in %s', async (language) => {
    let { checked: content } = await generateProgram(buildChoices(), { language });
    for (const instruction of ['more core', 'even more core']) {
      const revision = { content, exercisesById, instruction };
      const { checked } = await generateProgram(buildChoices(), { language, revision });
      expect(listExerciseNames(checked)).not.toEqual(listExerciseNames(content));
      content = checked;
    }
  });

  it('slows down a refined clip', async () => {
    const clip = await generateClip();
    const refined = await generateClip({ clip, feedback: 'slower descent' });
    expect(refined.durationSec).toBeGreaterThan(clip.durationSec);
  });

  it('passes the key test', async () => {
    await expect(verifyCredentials(client)).resolves.toBeUndefined();
  });
});
