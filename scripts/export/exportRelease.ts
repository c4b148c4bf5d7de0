import { exportReleaseBundles, RELEASE_DIRECTORY } from './releaseBundle';

const NON_RELEASE_SOURCE = /^\/?(dev|test|e2e|scripts)\//;

for (const { platform, bytecodeMegabytes, assetMegabytes, sourcePaths } of exportReleaseBundles()) {
  const leakedPaths = sourcePaths.filter((sourcePath) => NON_RELEASE_SOURCE.test(sourcePath));
  if (leakedPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains non-release modules: ${leakedPaths.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${bytecodeMegabytes.toFixed(2)} MB bytecode, ` +
      `${assetMegabytes.toFixed(1)} MB assets, ${sourcePaths.length} modules, in ${RELEASE_DIRECTORY}`,
  );
}
