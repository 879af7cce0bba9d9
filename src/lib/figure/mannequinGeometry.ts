import { BufferAttribute, BufferGeometry } from 'three';
import { clamp } from '@/core/limits';
import { computeBody } from '@/core/pose/kinematics';
import { rotateVector } from '@/core/pose/quaternion';
import { inverseLerp } from '@/core/pose/scalar';
import { addVectors, createVector, ZERO_VECTOR } from '@/core/pose/vector';
import { loftProfile } from './loft';
import { MANNEQUIN_PARTS, TONES, type MannequinPart } from './mannequinParts';
import { computeRig, RIG_BONES } from './rig';

type Skin = [firstBoneIndex: number, secondBoneIndex: number, secondBoneWeight: number];

const STANDING_HIPS_POSITION = createVector(0, 93, 0);
// Heights above the hips at which the trunk follows one bone entirely.
const HIPS_LEVEL_CM = 2;
const SPINE_LEVEL_CM = 19;
const CHEST_LEVEL_CM = 38;

/** The pose in which the vertices are stored. */
export const BIND_RIG = computeRig(computeBody({}, ZERO_VECTOR, STANDING_HIPS_POSITION));

function computeTrunkSkin(heightCm: number): Skin {
  const spineIndex = RIG_BONES.indexOf('spine');
  return heightCm < SPINE_LEVEL_CM
    ? [spineIndex, RIG_BONES.indexOf('hips'), inverseLerp(SPINE_LEVEL_CM, HIPS_LEVEL_CM, heightCm)]
    : [spineIndex, RIG_BONES.indexOf('chest'), inverseLerp(SPINE_LEVEL_CM, CHEST_LEVEL_CM, heightCm)];
}

function selectSegmentCount({ profile }: MannequinPart): number {
  const maxRadius = Math.max(...profile.map(([, radiusX, radiusZ]) => Math.max(radiusX, radiusZ)));
  return 4 * clamp(Math.ceil(maxRadius / 1.6), 2, 6);
}

export function createMannequinGeometry(): BufferGeometry {
  const positions: number[] = [];
  const normals: number[] = [];
  const skins: number[] = [];
  const toneIndices: number[] = [];
  const indices: number[] = [];

  for (const part of MANNEQUIN_PARTS) {
    const { bone, tone, profile, rotation } = part;
    const boneIndex = RIG_BONES.indexOf(bone);
    const rigidSkin: Skin = [boneIndex, boneIndex, 0];
    const surface = loftProfile(profile, selectSegmentCount(part));
    const firstVertexIndex = toneIndices.length;
    indices.push(...surface.indices.map((index) => firstVertexIndex + index));

    for (const vertex of surface.vertices) {
      const localPosition = rotation ? rotateVector(vertex.position, rotation) : vertex.position;
      const normal = rotation ? rotateVector(vertex.normal, rotation) : vertex.normal;
      const position = addVectors(localPosition, BIND_RIG[bone].position);
      positions.push(position.x, position.y, position.z);
      normals.push(normal.x, normal.y, normal.z);
      skins.push(...(bone === 'hips' ? computeTrunkSkin(localPosition.y) : rigidSkin));
      toneIndices.push(TONES.indexOf(tone));
    }
  }

  return new BufferGeometry()
    .setIndex(indices)
    .setAttribute('position', new BufferAttribute(new Float32Array(positions), 3))
    .setAttribute('normal', new BufferAttribute(new Float32Array(normals), 3))
    .setAttribute('skin', new BufferAttribute(new Float32Array(skins), 3))
    .setAttribute('toneIndex', new BufferAttribute(new Float32Array(toneIndices), 1));
}
