import { GLSL3, Mesh, PlaneGeometry, RawShaderMaterial } from 'three';
import type { Bounds } from '@/core/pose/bounds';
import { SIDES } from '@/core/pose/skeleton';
import type { Palette } from './palette';
import type { Rig, RigBone } from './rig';

/** A capsule between two bones that darkens the floor under it. */
interface ShadowCaster {
  start: RigBone;
  end: RigBone;
  radius: number;
}

const SHADOW_CASTERS: ShadowCaster[] = [
  { start: 'hips', end: 'head', radius: 19 },
  ...SIDES.flatMap((side): ShadowCaster[] => [
    { start: `${side}_shoulder`, end: `${side}_elbow`, radius: 6 },
    { start: `${side}_elbow`, end: `${side}_hand`, radius: 8 },
    { start: `${side}_hip`, end: `${side}_knee`, radius: 9 },
    { start: `${side}_knee`, end: `${side}_ankle`, radius: 7 },
    { start: `${side}_ankle`, end: `${side}_toes`, radius: 8 },
  ]),
];

const GRID_SEGMENT_COUNT = 36;

// The shadow is soft enough to compute per vertex, which keeps the fragment shader free of loops.
const VERTEX_SHADER = `
uniform mat4 viewMatrix;
uniform mat4 projectionMatrix;
uniform vec3 discCenter;
uniform float discRadius;
uniform vec4 casterStartsAndRadii[${SHADOW_CASTERS.length}];
uniform vec3 casterEnds[${SHADOW_CASTERS.length}];
in vec3 position;
out vec2 discPosition;
out float shadow;

const vec3 HEIGHT_COMPRESSION = vec3(1.0, 0.3, 1.0);

float computeOcclusion(vec3 point, vec3 start, vec3 end, float radius) {
  vec3 axis = (end - start) * HEIGHT_COMPRESSION;
  float fraction = dot((point - start) * HEIGHT_COMPRESSION, axis) / dot(axis, axis);
  vec3 nearest = mix(start, end, clamp(fraction, 0.0, 1.0));
  float spread = distance(nearest.xz, point.xz) / (radius + 0.14 * nearest.y);
  return 0.8 * exp(-spread * spread - nearest.y / 70.0);
}

void main() {
  discPosition = vec2(position.x, -position.y);
  vec3 point = discCenter + discRadius * vec3(discPosition.x, 0.0, discPosition.y);
  float light = 1.0;
  for (int index = 0; index < ${SHADOW_CASTERS.length}; index++) {
    vec4 caster = casterStartsAndRadii[index];
    light *= 1.0 - computeOcclusion(point, caster.xyz, casterEnds[index], caster.w);
  }
  shadow = 1.0 - light;
  gl_Position = projectionMatrix * viewMatrix * vec4(point, 1.0);
}`;

// The ring smooths its own edges because expo-gl has no multisampling on Android.
const FRAGMENT_SHADER = `
precision highp float;
uniform vec3 backgroundColor;
uniform vec3 floorColor;
uniform vec3 accentColor;
in vec2 discPosition;
in float shadow;
out vec4 fragmentColor;

const float RING_INNER_RADIUS = 0.972;
const float RING_OUTER_RADIUS = 0.99;

void main() {
  float radius = length(discPosition);
  float pixelSize = max(fwidth(radius), 0.0001);
  float shadowStrength = mix(0.85, 0.32, backgroundColor.g);
  vec3 color = mix(floorColor, backgroundColor, 0.45 * radius * radius) * (1.0 - shadowStrength * shadow);
  vec3 ringColor = mix(floorColor, accentColor, 0.6);
  color = mix(color, ringColor, clamp((radius - RING_INNER_RADIUS) / pixelSize + 0.5, 0.0, 1.0));
  color = mix(color, backgroundColor, clamp((radius - RING_OUTER_RADIUS) / pixelSize + 0.5, 0.0, 1.0));
  fragmentColor = vec4(color, 1.0);
}`;

export function createFloor(palette: Palette) {
  const uniforms = {
    ...palette,
    discCenter: { value: new Float32Array(3) },
    discRadius: { value: 0 },
    casterStartsAndRadii: { value: new Float32Array(SHADOW_CASTERS.length * 4) },
    casterEnds: { value: new Float32Array(SHADOW_CASTERS.length * 3) },
  };
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms,
    depthTest: false,
  });
  const mesh = new Mesh(new PlaneGeometry(2, 2, GRID_SEGMENT_COUNT, GRID_SEGMENT_COUNT), material);
  // Drawn first and without depth, so that it never clips a limb that rests on it.
  mesh.renderOrder = -1;

  function setBounds({ floorCenter, floorRadius }: Bounds): void {
    uniforms.discCenter.value.set([floorCenter.x, floorCenter.y, floorCenter.z]);
    uniforms.discRadius.value = floorRadius;
  }

  function setRig(rig: Rig): void {
    SHADOW_CASTERS.forEach((caster, index) => {
      const start = rig[caster.start].position;
      const end = rig[caster.end].position;
      uniforms.casterStartsAndRadii.value.set([start.x, start.y, start.z, caster.radius], index * 4);
      uniforms.casterEnds.value.set([end.x, end.y, end.z], index * 3);
    });
  }

  return { mesh, setBounds, setRig };
}
