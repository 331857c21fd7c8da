import { runCommand } from '../../../server/command';
import { startRig } from './rig';
import { simulate } from './simulate';

runCommand(async () => {
  const [from, to] = process.argv.slice(2).map(Number);
  const rig = await startRig();
  const failures: string[] = [];
  for (let seed = from; seed < to; seed++) {
    await simulate(rig, seed).catch(error => failures.push(error.message));
  }
  await rig.close();
  console.log(JSON.stringify(failures));
});
