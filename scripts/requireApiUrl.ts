// Gradle and Xcode run this before a release build.
import { apiUrlProblem } from './releaseChecks';

const { apiUrl }: { apiUrl?: string } = require('../app.json');
const problem = apiUrlProblem(apiUrl);

if (problem) {
  // Xcode lists a line that starts with "error:" among the build's errors.
  console.error(
    `error: "apiUrl" in app.json ${problem}. A release needs your server's address, such as https://api.example.com.`,
  );
  process.exitCode = 1;
}
