import { runExpo } from './runExpo';

// React Native ships no Hermes compiler for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
const bytecodeOption = canCompileBytecode ? '' : '--no-bytecode';

console.log('Exporting the iOS and Android bundles');
console.log(runExpo(`export --platform ios --platform android --source-maps ${bytecodeOption}`));
