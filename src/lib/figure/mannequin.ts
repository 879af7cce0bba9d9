import { GLSL3, Mesh, RawShaderMaterial } from 'three';
import { rotateVector } from '@/core/pose/quaternion';
import { subtractVectors } from '@/core/pose/vector';
import { BIND_RIG, createMannequinGeometry } from './mannequinGeometry';
import type { Palette } from './palette';
import { RIG_BONES, type Rig } from './rig';

// Bones are uniforms because three's SkinnedMesh uploads a texture each frame, with pixelStorei parameters
// that expo-gl does not support. Lighting is per vertex and in view space, so it follows the camera.
const VERTEX_SHADER = `
uniform mat4 viewMatrix;
uniform mat4 projectionMatrix;
uniform vec4 boneRotations[${RIG_BONES.length}];
uniform vec3 boneTranslations[${RIG_BONES.length}];
uniform vec3 backgroundColor;
uniform vec3 bodyColor;
uniform vec3 darkColor;
uniform vec3 accentColor;
in vec3 position;
in vec3 normal;
in vec3 skin;
in float toneIndex;
out vec3 litColor;

const vec3 KEY_LIGHT = normalize(vec3(-0.5, 0.65, 0.6));
const float GAMMA = 2.2;

vec3 rotateVector(vec3 vector, vec4 rotation) {
  return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
}

vec3 applySkin(vec3 vector, float translationFactor) {
  int first = int(skin.x);
  int second = int(skin.y);
  return mix(
    rotateVector(vector, boneRotations[first]) + boneTranslations[first] * translationFactor,
    rotateVector(vector, boneRotations[second]) + boneTranslations[second] * translationFactor,
    skin.z
  );
}

void main() {
  vec4 viewPosition = viewMatrix * vec4(applySkin(position, 1.0), 1.0);
  vec3 worldNormal = normalize(applySkin(normal, 0.0));
  vec3 viewNormal = mat3(viewMatrix) * worldNormal;
  vec3 toCamera = normalize(-viewPosition.xyz);

  bool isAccent = toneIndex > 1.5;
  vec3 baseColor = isAccent ? accentColor : mix(bodyColor, darkColor, toneIndex);
  float groundLight = mix(0.12, 0.3, backgroundColor.g);
  float hemisphere = mix(groundLight, 0.32, 0.5 + 0.5 * worldNormal.y);
  float key = 0.78 * smoothstep(-0.25, 1.15, dot(viewNormal, KEY_LIGHT));
  float light = mix(hemisphere + key, 1.0, isAccent ? 0.25 : 0.0);
  float highlight = 0.06 * pow(max(dot(viewNormal, normalize(KEY_LIGHT + toCamera)), 0.0), 12.0);

  // The rim lightens the outline on a dark background and darkens it on a light one.
  float edge = pow(clamp(1.0 - dot(viewNormal, toCamera), 0.0, 1.0), 2.5);
  vec3 rim = edge * mix(0.1 + 0.1 * accentColor, vec3(-0.14), backgroundColor.g);

  litColor = baseColor * pow(light, 1.0 / GAMMA) + highlight + rim;
  gl_Position = projectionMatrix * viewPosition;
}`;

const FRAGMENT_SHADER = `
precision mediump float;
in vec3 litColor;
out vec4 fragmentColor;

void main() {
  fragmentColor = vec4(litColor, 1.0);
}`;

export function createMannequin(palette: Palette) {
  const rotations = new Float32Array(RIG_BONES.length * 4);
  const translations = new Float32Array(RIG_BONES.length * 3);
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { ...palette, boneRotations: { value: rotations }, boneTranslations: { value: translations } },
  });

  function setRig(rig: Rig): void {
    RIG_BONES.forEach((bone, index) => {
      const { position, rotation } = rig[bone];
      const translation = subtractVectors(position, rotateVector(BIND_RIG[bone].position, rotation));
      rotations.set([rotation.x, rotation.y, rotation.z, rotation.w], index * 4);
      translations.set([translation.x, translation.y, translation.z], index * 3);
    });
  }

  return { mesh: new Mesh(createMannequinGeometry(), material), setRig };
}
