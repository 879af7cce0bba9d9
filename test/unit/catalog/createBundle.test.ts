import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';
import calfRaise from '../../../catalog/calf-raise.json';
import { CATALOG_DIRECTORY } from '../../../scripts/catalog/catalogFile';
import { createBundle } from '../../../scripts/catalog/createBundle';

describe('the committed bundle (update it with `npm run catalog`)', () => {
  const freshBundle = createBundle(CATALOG_DIRECTORY);

  it('has the content of a fresh build', () => {
    expect(readFileSync('src/data/catalog.json', 'utf8')).toBe(freshBundle.json);
  });

  it('has the version of a fresh build', () => {
    expect(BUNDLED_CATALOG.version).toBe(freshBundle.version);
  });
});

describe('createBundle', () => {
  let sourceDirectory;

  beforeEach(() => {
    sourceDirectory = mkdtempSync(path.join(tmpdir(), 'catalog-'));
  });

  afterEach(() => {
    rmSync(sourceDirectory, { recursive: true });
  });

  function bundleCalfRaise(overrides) {
    writeFileSync(
      path.join(sourceDirectory, 'calf-raise.json'),
      JSON.stringify({ ...calfRaise, ...overrides }),
    );
    return createBundle(sourceDirectory);
  }

  it('changes the version when an exercise changes', () => {
    expect(bundleCalfRaise({ defaultValue: 10 }).version).not.toBe(
      bundleCalfRaise({ defaultValue: 11 }).version,
    );
  });

  it('names the file and field of a missing translation', () => {
    expect(() => bundleCalfRaise({ name: { en: 'Calf raise', es: '' } })).toThrow(
      /calf-raise\.json.*name\.es/s,
    );
  });

  it('rejects a default value outside the limits of its mode', () => {
    expect(() => bundleCalfRaise({ defaultMode: 'reps', defaultValue: 201 })).toThrow('defaultValue');
  });

  it('rejects cue lists of different lengths', () => {
    expect(() => bundleCalfRaise({ cues: { en: ['a', 'b', 'c'], es: ['a', 'b'] } })).toThrow('same length');
  });

  it('rejects a relative that has no file', () => {
    const traits = { ...calfRaise.traits, harder: ['wall-sit'] };
    expect(() => bundleCalfRaise({ traits })).toThrow('unknown slug "wall-sit"');
  });

  it.each(['clip', 'checks'])('rejects a file without %s', (field) => {
    expect(() => bundleCalfRaise({ [field]: undefined })).toThrow(`at ${field}`);
  });

  it('rejects a misspelled field', () => {
    expect(() => bundleCalfRaise({ stillTime: 1 })).toThrow('stillTime');
  });

  it('names the track of an unknown joint', () => {
    const tracks = [{ joint: 'tail', keys: [{ t: 0, rot: [0, 0, 0] }] }];
    expect(() => bundleCalfRaise({ clip: { ...calfRaise.clip, tracks } })).toThrow(
      'tracks[0].joint: unknown joint',
    );
  });

  it('rejects a clip that the app would clamp', () => {
    expect(() => bundleCalfRaise({ clip: { ...calfRaise.clip, durationSec: 11 } })).toThrow(
      'durationClamped',
    );
  });

  it('rejects checks without a planted contact', () => {
    expect(() => bundleCalfRaise({ checks: { ...calfRaise.checks, planted: [] } })).toThrow('checks.planted');
  });

  it('samples the still pose at stillTimeSec', () => {
    const keys = [0, 40, 90, 0].map((angle, timeSec) => ({ t: timeSec, rot: [angle, 0, 0] }));
    const clip = { ...calfRaise.clip, durationSec: 3, tracks: [{ joint: 'l_knee', keys }] };

    const [exercise] = JSON.parse(bundleCalfRaise({ clip, stillTimeSec: 1 }).json);

    expect(exercise.stillPose).toEqual({ l_knee: [40, 0, 0] });
  });
});
