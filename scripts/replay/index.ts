import { loadScenario } from './loadScenario';
import { replayScenario } from './replayScenario';

const [scenarioPath] = process.argv.slice(2);
if (scenarioPath === undefined) {
  console.error('Usage: npm run --silent replay -- <scenario.json>');
  process.exitCode = 1;
} else {
  const writes = replayScenario(loadScenario(scenarioPath));
  console.log(JSON.stringify({ writes }));
}
