import { exportWebBuild, WEB_BUILD_NAMES } from './webBuilds';

// Usage: npm run build:e2e [-- stand-ins|real]
const requestedName = process.argv[2];

for (const buildName of WEB_BUILD_NAMES) {
  if (requestedName === undefined || requestedName === buildName) {
    console.log(`Exporting the ${buildName} web build`);
    exportWebBuild(buildName);
  }
}
