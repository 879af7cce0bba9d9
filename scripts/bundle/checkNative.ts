import { checkBundle } from './bundleChecks';
import { PLATFORMS, readNativeBundle } from './nativeBundle';
import { checkPermissions } from './permissionChecks';
import { runExpo } from './runExpo';

const bundles = PLATFORMS.map((platform) => readNativeBundle('dist', platform));
for (const { platform, code, isBytecode } of bundles) {
  const format = isBytecode ? 'bytecode' : 'JavaScript (size not checked)';
  console.log(`${platform}: ${code.length.toLocaleString('en-US')} bytes of ${format}`);
}

const config: unknown = JSON.parse(runExpo('config --type introspect --json'));
const problems = [...bundles.flatMap(checkBundle), ...checkPermissions(config)];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The bundles and permissions passed all checks.');
}
